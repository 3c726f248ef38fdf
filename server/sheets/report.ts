import type { ImportResult, SheetProblem } from "core/api/subscriptionImport";
import type { Language } from "core/language";
import type { Problem } from "core/problem";
import { SHEET_LIMITS } from "core/sheet";
import type { Terms } from "core/subscription/terms";
import { sayProblem } from "../http/text";
import { type Column, templateName } from "./columns";
import { hasProblems } from "./entries";
import { isUpdate, type Match } from "./match";
import { CAR_COLUMNS, type ReadRow } from "./rows";
import type { Table } from "./table";

const CHANGES_LISTED = 50;
const READINGS_LISTED = 4;

const COLUMN_OF: Partial<Record<keyof Terms, Column>> = {
  ...CAR_COLUMNS,
  siteId: "site",
  siteName: "site",
  address: "address",
  lat: "pin",
  lng: "pin",
  windowStart: "time",
  windowEnd: "time",
  partnerId: "partner",
};

/** The first few different cells. */
const some = <Reading extends { text: string }>(readings: Reading[]) =>
  [...new Map(readings.map((each) => [each.text, each])).values()].slice(0, READINGS_LISTED);

export function reportOf(
  { headings, ignoredColumns, ignoredSheets }: Table,
  rows: ReadRow[],
  allMatches: Match[],
  language: Language,
): Omit<ImportResult, "stored"> {
  const halves: Partial<Record<Column, string>> = { pin: headings.lat, time: headings.timeFrom };
  const headingOf = (column: Column) => headings[column] ?? halves[column] ?? templateName(column);
  const faulty = rows.filter(hasProblems);
  const problems = faulty
    .flatMap(({ row, problems }) =>
      (Object.entries(problems) as [Column, Problem][]).map(([column, cause]) => ({
        row,
        column,
        cause,
      })),
    )
    .slice(0, SHEET_LIMITS.problemsListed)
    .map(({ row, column, cause }): SheetProblem => ({
      row,
      column: headingOf(column),
      message: sayProblem(language, cause),
    }));

  const matches = allMatches.filter(({ entry }) => !hasProblems(entry.source));
  const created = matches.filter(({ stored }) => !stored).length;
  const updates = matches.filter(isUpdate);
  const read = rows.flatMap(({ cells, car }) => (car ? [{ cells, car }] : []));
  return {
    created,
    updated: updates.length,
    unchanged: matches.length - created - updates.length,
    problems,
    rowsWithProblems: faulty.length,
    newSites: new Set(matches.flatMap(({ entry: { site } }) => (site?.isNew ? site : []))).size,
    changes: updates.slice(0, CHANGES_LISTED).map(({ entry, changes }) => {
      const columns = Object.keys(changes).flatMap((name) => COLUMN_OF[name as keyof Terms] ?? []);
      return {
        row: entry.source.row,
        plate: entry.terms.plate,
        columns: [...new Set(columns)].map(headingOf),
      };
    }),
    datesRead: some(read.map(({ cells, car }) => ({ text: cells.start!, date: car.startDate }))),
    timesRead: some(read.map(({ cells, car }) => ({ text: cells.time!, window: car.window }))),
    ignoredColumns,
    ignoredSheets,
  };
}
