// @ts-check
// Every npm script starts here. It is plain JavaScript because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const [task = "", ...args] = process.argv.slice(2);

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(join(root, path), "utf8"));

/** @param {string} message */
function stop(message) {
  console.error(message);
  process.exit(1);
}

/**
 * @param {string[]} command
 * @param {import("node:child_process").SpawnSyncOptions} options
 */
const node = (command, options) =>
  spawnSync(process.execPath, command, { cwd: root, ...options }).status ?? 1;

/** Standard input and output are left to the task, which may read a password or print JSON. */
const ASIDE = /** @type {["ignore", 2, 2]} */ (["ignore", 2, 2]);

/** @param {string[]} command */
function npm(...command) {
  // Through Node, because on Windows `npm` is a batch file that needs a shell.
  const cli = process.env.npm_execpath ?? "";
  if (!cli) stop("Run this through npm, as in `npm start`.");
  // An outer npm hands its flags down, and these must not reach this one.
  const flags = ["--global=false", "--dry-run=false", "--json=false"];
  const env = { ...process.env, BOOTSTRAP_INSTALLING: "1" };
  if (node([cli, ...command, ...flags], { stdio: ASIDE, env })) {
    stop(`\`npm ${command[0]}\` failed. Its own message is above.`);
  }
}

function checkNodeVersion() {
  const oldest = readJson("package.json").engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(oldest, "en", { numeric: true }) < 0) {
    stop(`This needs Node ${oldest} or newer, and found ${process.versions.node}.`);
  }
}

/** npm lists what it has installed in a second lock file, which it writes last. */
function matchesLockFile() {
  const record = "node_modules/.package-lock.json";
  if (!existsSync(join(root, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson("package-lock.json").packages).every(
    ([path, { version, optional }]) =>
      !path.includes("node_modules/") ||
      (path in installed ? installed[path].version === version : optional),
  );
}

function install() {
  if (!matchesLockFile()) {
    console.error("> Installing packages. The first time takes a few minutes.");
    npm("install", "--no-save", "--include=dev", "--no-audit", "--no-fund");
  }
  // Its binary fits one version of Node, and is missing where install scripts are switched off.
  if (node(["-e", "require('better-sqlite3')(':memory:')"], { stdio: "ignore" })) {
    console.error("> Building SQLite for this version of Node");
    npm("rebuild", "better-sqlite3", "--ignore-scripts=false");
  }
}

/**
 * @param {string} script
 * @param {string[]} scriptArgs
 * @param {import("node:child_process").StdioOptions} stdio
 */
function runTypeScript(script, scriptArgs, stdio) {
  const status = node(["--import", "tsx", script, ...scriptArgs], { stdio });
  if (status) process.exit(status);
}

/** npm passes a signal to the shell between us, and Debian's shell ends without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, "SIGTERM");
  }, 200).unref();
}

const build = () => runTypeScript("scripts/build.ts", [], ASIDE);

/** @type {Record<string, () => unknown>} */
const TASKS = {
  install() {},
  build,
  lint: () => runTypeScript("scripts/lint.ts", args, "inherit"),
  test: () => runTypeScript("scripts/test.ts", args, "inherit"),
  "test:release": () => runTypeScript("scripts/testRelease.ts", args, "inherit"),
  bench() {
    build();
    runTypeScript("bench/main.ts", args, "inherit");
  },
  // In this process, so that a signal to stop reaches the server itself.
  cli() {
    stopWithParent();
    build();
    const cli = join(root, "dist/cli.js");
    process.argv = [process.execPath, cli, ...args];
    return import(pathToFileURL(cli).href);
  },
};

// Our own install runs `prepare`. The task that asked for the install builds what it needs.
if (!process.env.BOOTSTRAP_INSTALLING) {
  checkNodeVersion();
  install();
  await (TASKS[task] ?? (() => stop(`Name a task: ${Object.keys(TASKS).join(", ")}.`)))();
}
