import { cpSync, readFileSync } from "node:fs";
import { expect, onTestFinished, test } from "vitest";
import { moveToPostgres } from "../copy/move";
import { scratchStorage } from "../testing/fixtures";
import { manualClock, startServer } from "../testing/harness";
import { FORMAT_VERSION } from "./migrate";

const FORMATS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

// `server/testing/makeFixture.ts` writes these, with what the server answered at the time.
test.each(FORMATS)(
  "sample data in format %i opens whole, and work goes on in it",
  async (format) => {
    const fixture = (name) => new URL(`../testing/formats/${format}/${name}`, import.meta.url);
    const { nowMs, phone, reads } = JSON.parse(readFileSync(fixture("sample.json")));
    const { dataDir, databaseUrl } = await scratchStorage();
    cpSync(fixture("data"), dataDir, { recursive: true });
    if (databaseUrl) {
      await (await startServer({ dataDir })).close();
      await moveToPostgres(dataDir, databaseUrl);
    }
    const server = await startServer({ dataDir, databaseUrl, clock: manualClock(nowMs) });
    onTestFinished(() => server.close());

    expect(reads.length).toBeGreaterThan(20);
    // A route is worked out afresh, and is not stored.
    for (const { line, token, body } of reads.filter((read) => read.line !== "GET /route")) {
      const reply = await server.client(token).ok(line);
      if (Buffer.isBuffer(reply)) expect(reply.toString("base64"), line).toBe(body);
      // `since` is only ever passed back, so its value may change.
      else
        expect(reply, line).toMatchObject(
          body.since ? { ...body, since: expect.any(String) } : body,
        );
    }

    const partner = await server.signIn({ phone });
    const started = (await partner.all("/jobs")).find(({ status }) => status !== "completed");
    expect(await server.drive(partner, started).complete()).toMatchObject({ status: "completed" });
  },
);
