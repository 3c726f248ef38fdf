import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, includeIgnoreFile } from "eslint/config";
import globals from "globals";
import { readdirSync } from "node:fs";
import { builtinModules } from "node:module";
import { join } from "node:path";
import ts from "typescript-eslint";

const root = import.meta.dirname;

/** Linted, but neither type-checked nor bound by the import directions. */
const TESTS = [
  "**/*.test.{ts,tsx}",
  "**/testing/**",
  "**/vitest.*.ts",
  "app/e2e/**",
  "app/native-tests/**",
  "simulation/**",
];

const INFRASTRUCTURE = ["db", "photos", "http"];
const ENTRY_POINTS = ["cli", "demo"];
const FEATURES = readdirSync(join(root, "server"), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name)
  .filter(
    (name) => ![...INFRASTRUCTURE, ...ENTRY_POINTS, "testing", "node_modules"].includes(name),
  );

/** On the web these throw or do nothing, so each has a twin in app/device. */
const NEEDS_A_TWIN = [
  "expo-camera",
  "expo-background-task",
  "expo-document-picker",
  "expo-notifications",
  "expo-sharing",
  "expo-file-system",
  "expo-location",
  "expo-secure-store",
  "expo-sqlite",
  "expo-task-manager",
  "react-native-maps",
  "react-native-simple-toast",
];

const ban = (regex, message, allowTypeImports = false) => ({ regex, message, allowTypeImports });
const packages = (names) => `^(${names.join("|")})(/|$)`;
/** A workspace's top folders, by a relative path or by their own name. */
const folders = (names, prefix = "") => `^((\\.\\./)+|${prefix})(${names.join("|")})(/|$)`;

const noTestCode = ban("(^|/)testing(/|$)", "Only tests import from testing/.");
const noNode = ban(`^node:|^(${builtinModules.join("|")})$`, "This code also runs on the phone.");
const noServer = ban(folders(["server", "scripts"]), "The app and the server share only core.");
const noApp = ban("^(\\.\\./)*app/", "The app and the server share only core.");
const noNative = ban(packages(NEEDS_A_TWIN), "Use it through app/device.", true);
const noEntryPoints = ban(folders(ENTRY_POINTS, "server/"), "Only cli/ and demo/ import these.");
const othersQueries = (feature) =>
  ban(
    folders(
      FEATURES.filter((name) => name !== feature).map((name) => `${name}/.*[qQ]ueries`),
      "server/",
    ),
    "Call the other feature's actions, not its queries.",
    true,
  );

/** Where two zones hold a file, the later one alone applies. */
const zone = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns: [noTestCode, ...patterns] }] },
});

const importDirections = [
  zone(
    "core/**",
    noNode,
    ban(folders(["app", "server", "scripts"]), "core imports nothing else of ours."),
    ban("^(react|expo)", "core also runs on the server."),
  ),
  zone("app/**/*.{ts,tsx}", noServer, noNative),
  zone("app/device/**", noServer),
  zone(
    "app/{screens,components}/**",
    noServer,
    noNative,
    ban(folders(["api", "outbox"]), "Go through hooks/ or state/.", true),
  ),
  zone("app/outbox/**", ban("^(?!\\./|core/|p-limit$)", "The outbox imports only core.")),
  zone("server/**", noApp),
  zone(
    `server/{${INFRASTRUCTURE}}/**`,
    noApp,
    noEntryPoints,
    ban(folders(FEATURES, "server/"), "Infrastructure never imports a feature."),
  ),
  ...FEATURES.map((name) => zone(`server/${name}/**`, noApp, noEntryPoints, othersQueries(name))),
];

const NO_ENV = { object: "process", property: "env", message: "Settings are passed in from cli/." };

const NOT_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Promise", property: "withResolvers" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames", "Locale"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((builtIn) => ({ ...builtIn, message: "Hermes, which runs the app on a phone, lacks it." }));

const onPhones = (files, ...alsoBanned) => ({
  files: [files],
  ignores: [...TESTS, "**/*.web.*", "app/plugins/**"],
  rules: {
    "no-restricted-properties": ["error", ...NOT_IN_HERMES, ...alsoBanned],
    "no-restricted-globals": [
      "error",
      "FinalizationRegistry",
      "SharedArrayBuffer",
      "Atomics",
      "Buffer",
    ],
  },
});

const builtIns = [
  {
    files: ["server/**"],
    ignores: [...TESTS, `server/{${ENTRY_POINTS}}/**`],
    rules: { "no-restricted-properties": ["error", NO_ENV] },
  },
  onPhones("core/**", NO_ENV),
  onPhones("app/**"),
];

export default defineConfig(
  includeIgnoreFile(join(root, ".gitignore")),
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["{app,bench,core,scripts,server}/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
    },
  },
  {
    files: ["app/**"],
    // Metro finds fonts and pictures by `require`, and its own settings are CommonJS.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["app/**/*.{ts,tsx}"],
    // Playwright's fixtures have a `use` of their own.
    ignores: ["app/e2e/**"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  importDirections,
  builtIns,
);
