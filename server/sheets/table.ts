import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import { MEGABYTE, SHEET_LIMITS } from "core/sheet";
import { type Column, doubledHeading, missingColumns, positionsIn, templateName } from "./columns";
import { type Grid, Unreadable } from "./grids";

const HEADINGS_NAMED = 40;
const TOTAL = /^(?:(?:grand |sub[ -]?)?totals?\b|sum\b|कुल)/i;

export type Cells = Partial<Record<Column, string>>;

export interface TableRow {
  row: number;
  /** A column that the sheet lacks is left out. */
  cells: Cells;
  /** It has more cells than there are headings, so some may stand in the wrong column. */
  spills: boolean;
}

/** The subscriptions in a file, as text. */
export interface Table {
  headings: Cells;
  rows: TableRow[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

const shortened = (text: string) => text.trim().slice(0, LIMITS.nameChars);
const named = (headings: string[]) => headings.filter(Boolean).slice(0, HEADINGS_NAMED);

/** Each row near a grid's top as if it held the headings. The likeliest comes first. */
function headingRows(grids: Grid[]) {
  const rows = grids.flatMap((grid) =>
    grid.top.map((cells, index) => {
      const headings = cells.map(shortened);
      const positions = positionsIn(headings);
      const missing = missingColumns(positions);
      const hasRows = grid.top.slice(index + 1).some((below) => below.some(Boolean));
      return { grid, index, headings, positions, missing, hasRows };
    }),
  );
  return rows
    .filter(({ headings }) => headings.some(Boolean))
    .sort(
      (a, b) =>
        a.missing.length - b.missing.length ||
        Number(b.hasRows) - Number(a.hasRows) ||
        Number(named(b.headings).length > 1) - Number(named(a.headings).length > 1),
    );
}

/** False for an empty row, a row of totals and the headings printed again. */
function holdsCar(cells: Cells, line: string[], headings: Cells): boolean {
  const { pay, ...rest } = cells;
  const isTotal = !cells.package && !cells.days && line.some((cell) => TOTAL.test(cell.trim()));
  return Object.values(rest).some(Boolean) && !isTotal && cells.plate !== headings.plate;
}

export function tableIn(grids: Grid[]): Table {
  const [best, ...others] = headingRows(grids);
  if (!best) throw new Unreadable(problem("sheet_empty"));
  const { grid, index, headings, positions, missing } = best;
  const lines = grid.all();
  if (missing.length > 0) {
    if (headings.some((heading) => /[^\P{Cc}\s]/u.test(heading))) {
      throw new Unreadable(problem("not_a_sheet"));
    }
    const [columns, found] = [missing.map(templateName), named(headings)].map((all) =>
      all.join(", "),
    );
    throw new Unreadable(problem("sheet_lacks_columns", { columns: columns!, found: found! }));
  }
  const heading = doubledHeading(headings, positions);
  if (heading) throw new Unreadable(problem("sheet_doubles_column", { heading }));

  const columns = Object.entries(positions);
  const cellsOf = (line: string[]): Cells =>
    Object.fromEntries(columns.map(([column, at]) => [column, line[at]?.trim() ?? ""]));
  const table: Table = {
    headings: cellsOf(headings),
    rows: [],
    ignoredColumns: named(headings.filter((_, at) => !Object.values(positions).includes(at))),
    ignoredSheets: others
      .filter((other) => other.grid !== grid && other.missing.length === 0 && other.hasRows)
      .map((other) => shortened(other.grid.name))
      .filter((name, at, names) => names.indexOf(name) === at),
  };
  let chars = 0;
  for (const [at, line] of lines.entries()) {
    const cells = cellsOf(line);
    if (at <= index || !holdsCar(cells, line, table.headings)) continue;
    const spills = line.slice(headings.length).some((cell) => cell.trim());
    if (table.rows.push({ row: at + 1, cells, spills }) > SHEET_LIMITS.rows) {
      throw new Unreadable(problem("sheet_too_long", { max: SHEET_LIMITS.rows }));
    }
    // A workbook stores a text once, however many cells show it.
    chars += Object.values(cells).join("").length;
    if (chars > SHEET_LIMITS.megabytes * MEGABYTE) throw new Unreadable(problem("sheet_expands"));
  }
  return table;
}
