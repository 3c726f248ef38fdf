import { isProblem, type Problem, problem } from "core/problem";
import { check } from "core/schemas/check";
import * as field from "core/schemas/fields";
import { siteName } from "core/schemas/site";
import { typedTerms } from "core/schemas/subscription";
import { readWeekdays } from "core/typed/weekdays";
import * as yup from "yup";
import { asTyped } from "./cells";
import type { Column } from "./columns";
import type { Cells, TableRow } from "./table";

const { address, pin, packageId, ...typed } = typedTerms;

// Apart, because a site's address and pin serve other rows, whatever else is wrong with this one.
const placeSchema = field.record({ siteName: field.omittable(siteName), address, pin });
const carSchema = field.record({
  ...typed,
  packageName: siteName,
  weekdays: field.typed(yup.mixed<number[]>().required(problem("required")), readWeekdays),
  partnerPhone: field.omittable(field.phone()),
});

export type RowPlace = yup.InferType<typeof placeSchema>;
export type RowCar = yup.InferType<typeof carSchema>;

const PLACE_COLUMNS: Record<keyof RowPlace, Column> = {
  siteName: "site",
  address: "address",
  pin: "pin",
};
export const CAR_COLUMNS: Record<keyof RowCar, Column> = {
  customerName: "customer",
  customerPhone: "phone",
  bay: "bay",
  carMake: "make",
  carModel: "model",
  carColour: "colour",
  plate: "plate",
  packageName: "package",
  weekdays: "days",
  window: "time",
  payoutAmountPaise: "pay",
  startDate: "start",
  endDate: "end",
  partnerPhone: "partner",
  notes: "notes",
};

export type RowProblems = Partial<Record<Column, Problem>>;

/** A row, read by the rules of the form. `place` or `car` is missing where it has a problem. */
export interface ReadRow {
  row: number;
  cells: Cells;
  place?: RowPlace;
  car?: RowCar;
  problems: RowProblems;
}

export function readRow({ row, cells: raw, spills }: TableRow, monthFirst: boolean): ReadRow {
  const cells: Cells = {};
  const problems: RowProblems = {};
  if (spills) return { row, cells, problems: { customer: problem("row_spills") } };
  for (const [column, text] of Object.entries(raw) as [Column, string][]) {
    const read = asTyped(column, text.replaceAll("\u00a0", " "), monthFirst);
    if (isProblem(read)) problems[column] = read;
    else cells[column] = read;
  }
  if (cells.lat || cells.lng) cells.pin ||= `${cells.lat}, ${cells.lng}`;
  if (cells.timeFrom || cells.timeTo) cells.time ||= `${cells.timeFrom} - ${cells.timeTo}`;

  function read<Value>(
    schema: Parameters<typeof check<Value>>[0],
    columns: Record<string, Column>,
  ) {
    const names = Object.entries(columns);
    const result = check(schema, Object.fromEntries(names.map(([name, at]) => [name, cells[at]])));
    for (const [name, cause] of Object.entries(result.problems ?? {})) {
      problems[columns[name]!] ??= cause;
    }
    return result.problems || names.some(([, at]) => problems[at]) ? undefined : result.value;
  }
  const [place, car] = [
    read<RowPlace>(placeSchema, PLACE_COLUMNS),
    read<RowCar>(carSchema, CAR_COLUMNS),
  ];
  return { row, cells, place, car, problems };
}
