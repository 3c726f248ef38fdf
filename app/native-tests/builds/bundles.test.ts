import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { expo, RELEASE } from "./expo";

const MAX_BUNDLE_BYTES = 8_000_000;
const HERMES_MAGIC = "c61fbc03c103191f";
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

const folder = mkdtempSync(join(tmpdir(), "bundles-"));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

const exportTo = (name, settings) =>
  expo(
    [
      ...["export", "--platform=android", "--platform=ios", "--max-workers=2"],
      ...["--output-dir", join(folder, name), ...(hasHermesCompiler ? [] : ["--no-bytecode"])],
    ],
    settings,
  );

describe("a release", () => {
  beforeAll(() => exportTo("release", RELEASE));

  function bundleOf(platform) {
    const { fileMetadata } = JSON.parse(
      readFileSync(join(folder, "release/metadata.json"), "utf8"),
    );
    return readFileSync(join(folder, "release", fileMetadata[platform].bundle));
  }

  test.for(["android", "ios"])("for %s holds its settings and no web twin", (platform) => {
    const bundle = bundleOf(platform);
    expect(bundle.includes(RELEASE.EXPO_PUBLIC_SERVER_URL)).toBe(true);
    expect(bundle.includes(RELEASE.EXPO_PUBLIC_SENTRY_DSN)).toBe(true);
    expect(bundle.includes("OffscreenCanvas")).toBe(false);
  });

  test.for(["android", "ios"])("for %s is Hermes bytecode under 8 MB", (platform, { skip }) => {
    skip(!hasHermesCompiler, "The Hermes compiler is not published for Linux on Arm.");
    const bundle = bundleOf(platform);
    expect(bundle.subarray(0, 8).toString("hex")).toBe(HERMES_MAGIC);
    expect(bundle.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});

test.for(["", "http://192.0.2.1:3000"])("a release for the address '%s' is refused", (address) =>
  expect(exportTo("refused", { EXPO_PUBLIC_SERVER_URL: address })).rejects.toThrow(
    "Plain http is for development builds only",
  ),
);
