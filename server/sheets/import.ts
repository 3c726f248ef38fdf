import type { ImportResult } from "core/api/subscriptionImport";
import type { Language } from "core/language";
import fastq from "fastq";
import type { Context } from "../context";
import { inBatches } from "../subscriptions/batches";
import { isMonthFirst } from "./cells";
import { commitMatches } from "./commit";
import { entriesOf, hasProblems } from "./entries";
import { type Match, matchEntries, withoutTwins } from "./match";
import { readTable } from "./read";
import { reportOf } from "./report";
import { type ReadRow, readRow } from "./rows";

interface Options {
  commit: boolean;
  skipProblems: boolean;
  createdBy: string;
  language: Language;
}

/** This bounds the memory in use, and lets an import that is sent twice find the first one's rows. */
const oneAtATime = fastq.promise((work: () => Promise<ImportResult>) => work(), 1);

export const importSheet = (ctx: Context, bytes: Buffer, options: Options): Promise<ImportResult> =>
  oneAtATime.push(async () => {
    const table = await readTable(bytes);
    const monthFirst = isMonthFirst(table.rows);
    const rows: ReadRow[] = [];
    await inBatches(table.rows, (batch) =>
      rows.push(...batch.map((row) => readRow(row, monthFirst))),
    );

    const plates = new Set(rows.flatMap(({ car }) => car?.plate ?? []));
    const matches: Match[] = [];
    await inBatches(await entriesOf(ctx, rows), async (batch) =>
      matches.push(...(await withoutTwins(ctx, await matchEntries(ctx, batch), plates))),
    );

    const stored = options.commit && (options.skipProblems || !rows.some(hasProblems));
    if (stored) await commitMatches(ctx, matches, options.createdBy);
    return { ...reportOf(table, rows, matches, options.language), stored };
  });
