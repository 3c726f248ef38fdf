import { ESLint } from "eslint";
import ts from "typescript-eslint";
import { expect, test } from "vitest";
import { ROOT } from "./tools";

// These files exist only here, so TypeScript has no types for them.
const eslint = new ESLint({
  cwd: ROOT,
  overrideConfig: ts.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.startsWith("no-restricted"),
});

test.each([
  ["core/job/a.ts", 'import "../geo"', 'import "node:fs"'],
  ["core/a.ts", 'import "yup"', 'import "../server/context"'],
  ["app/outbox/a.ts", 'import "p-limit"', 'import "../device/camera"'],
  ["app/outbox/a.ts", 'import "core/geo"', 'import "react"'],
  ["app/screens/a.tsx", 'import type { A } from "outbox/types"', 'import { a } from "outbox"'],
  ["app/components/b/a.tsx", 'import "hooks/a"', 'import "../../api/client"'],
  ["app/hooks/a.ts", 'import "device/camera"', 'import "expo-camera"'],
  ["app/device/a.ts", 'import "expo-camera"', 'import "server/context"'],
  ["server/http/a.ts", 'import "../db/tables"', 'import "../wallet/actions"'],
  ["server/jobs/a.ts", 'import "../wallet/actions"', 'import "../wallet/queries"'],
  ["server/jobs/a.ts", 'import "./queries"', 'import "../demo/samples"'],
  ["server/jobs/a.ts", "settings.port", "process.env.PORT"],
  ["core/a.ts", "[...list].sort()", "list.toSorted()"],
  ["app/state/a.ts", "new Map()", "Map.groupBy(list, key)"],
  ["server/cli/a.ts", "process.env.PORT", 'import "../testing/server"'],
])("%s may have `%s`, and not `%s`", async (filePath, allowed, banned) => {
  const [{ messages }] = await eslint.lintText(`${allowed};\n${banned};`, { filePath });
  expect(messages.map(({ line }) => line)).toEqual([2]);
});
