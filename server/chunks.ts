/** So many rows of a wide table stay well inside both databases' limits on parameters. */
const ROWS_A_STATEMENT = 500;

/** Runs a statement for a list of any length, a part at a time, and joins what it gives. */
export async function inChunks<Item, Row>(
  items: Item[],
  run: (chunk: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let from = 0; from < items.length; from += ROWS_A_STATEMENT) {
    rows.push(...(await run(items.slice(from, from + ROWS_A_STATEMENT))));
  }
  return rows;
}
