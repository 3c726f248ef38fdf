import { runScript } from "./steps";
import { runTool } from "./tools";

const tsc = (project: string) => () => runTool("tsc", ["-p", project], { from: "typescript" });

await runScript({
  "Types of core, the server and the scripts": tsc("."),
  "Types of the app": tsc("app"),
  ESLint: () => runTool("eslint", ["--max-warnings=0", "."]),
  Prettier: () => runTool("prettier", ["--check", "."]),
});
