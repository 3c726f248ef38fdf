import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { scratchFolder } from "../testing/fixtures";
import { startServer } from "../testing/harness";

const BUNDLE = "index-0123456789abcdef0123456789abcdef.js";

async function serving(options) {
  const folder = scratchFolder();
  const webDir = join(folder, "web");
  mkdirSync(webDir);
  for (const name of ["index.html", "sw.js", BUNDLE, `${BUNDLE}.br`, "../secret.txt"]) {
    writeFileSync(join(webDir, name), name);
  }
  const server = await startServer({ webDir, ...options });
  onTestFinished(() => server.close());
  return (path, headers) => server.anonymous.call(`GET ${path}`, undefined, headers);
}

test("the app's pages are its index, and only hashed files are cached for long", async () => {
  const get = await serving();
  expect((await get("/")).headers.location).toBe("/app/");
  for (const path of ["/app/", "/app/auth?code=a.b", "/app/jobs/1"]) {
    expect(await get(path)).toMatchObject({
      body: "index.html",
      headers: { "cache-control": "no-cache" },
    });
  }
  expect((await get("/app/sw.js")).headers["cache-control"]).toBe("no-cache");
  expect(await get(`/app/${BUNDLE}`, { "accept-encoding": "gzip, br" })).toMatchObject({
    body: `${BUNDLE}.br`,
    headers: { "content-encoding": "br", "cache-control": expect.stringContaining("immutable") },
  });
});

test("a missing file is an uncached 404, and nothing outside the folder is served", async () => {
  const get = await serving();
  expect(await get("/app/gone-0123456789abcdef.js")).toMatchObject({
    status: 404,
    headers: { "cache-control": "no-store" },
  });
  for (const path of ["/app/..%2fsecret.txt", "/app/%00.js"]) {
    expect([400, 404]).toContain((await get(path)).status);
  }
});

test("the app may run wasm and reach Sentry, and keeps hold of its sign-in popup", async () => {
  const { headers } = await (
    await serving({ sentryDsn: "https://key@crashes.example/1" })
  )("/app/");
  const policy = headers["content-security-policy"];
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).toContain("connect-src 'self' data: blob: https://crashes.example;");
  expect(policy).not.toContain("upgrade-insecure-requests");
  expect(headers["cross-origin-opener-policy"]).toBeUndefined();
});

test("without a built app, the reply says how to build it", async () => {
  const get = await serving({ webDir: join(scratchFolder(), "none") });
  expect((await get("/app/")).body.message).toContain("npm run build");
});
