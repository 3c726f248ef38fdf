import type { ImportResult } from "core/api/subscriptionImport";
import { MEGABYTE, SHEET_LIMITS } from "core/sheet";
import { MINUTE_MS } from "core/time";
import { type PickedFile, pickSheet } from "device/files";
import { useAction } from "hooks/useAction";
import { i18n } from "i18n";
import { useState } from "react";
import { write } from "state/write";

/** For the largest sheet, on a slow link. */
const IMPORT_MS = 10 * MINUTE_MS;

interface Sheet {
  name: string;
  bytes: Uint8Array;
  result: ImportResult;
}

const send = (bytes: Uint8Array, query?: { commit: "true"; skipProblems: "true" | null }) =>
  write("POST /staff/subscriptions/import", {
    bytes,
    query,
    headers: { "Content-Type": "application/octet-stream" },
    timeoutMs: IMPORT_MS,
  });

/** A chosen file with its preview, and then with what was stored. */
export function useImport() {
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const commit = useAction(async (previewed: Sheet) => {
    // Only where staff have seen problems, so that a new one stops the import.
    const skipProblems = previewed.result.rowsWithProblems > 0 ? "true" : null;
    setSheet({
      ...previewed,
      result: await send(previewed.bytes, { commit: "true", skipProblems }),
    });
  });

  const preview = useAction(async (file: PickedFile) => {
    setSheet(null);
    commit.reset();
    const max = SHEET_LIMITS.megabytes;
    if (file.size > max * MEGABYTE) throw new Error(i18n.t("staff:import.tooLarge", { max }));
    const bytes = await file.bytes();
    setSheet({ name: file.name, bytes, result: await send(bytes) });
  });

  async function choose() {
    const file = await pickSheet();
    if (file) preview.mutate(file);
  }

  return { sheet, choose, preview, commit };
}
