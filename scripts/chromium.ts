import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

export const HOW_TO_GET_CHROMIUM =
  "Chromium was not found. Install it (`apt install chromium`) or Google Chrome, or set CHROMIUM_PATH.";

/** The CHROMIUM_PATH setting, or else a Chromium or Chrome on PATH or in its usual place. */
export function findChromium(env: NodeJS.ProcessEnv = process.env): string | undefined {
  if (env.CHROMIUM_PATH) return env.CHROMIUM_PATH;
  const folders = env.PATH?.split(delimiter) ?? [];
  const windowsFolders = [env.ProgramFiles, env["ProgramFiles(x86)"], env.LOCALAPPDATA];
  return [
    ...COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command))),
    "/Applications/Chromium.app/Contents/MacOS/Chromium",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    ...["Chromium", "Google/Chrome"].flatMap((maker) =>
      windowsFolders.flatMap((folder) =>
        folder ? [join(folder, maker, "Application/chrome.exe")] : [],
      ),
    ),
  ].find((path) => existsSync(path));
}
