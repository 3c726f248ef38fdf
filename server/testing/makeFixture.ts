// Writes the fixture of the current format: `npx tsx server/testing/makeFixture.ts`.
// That of a released format is never written again.
import { randomUUID } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { format } from "prettier";
import { FORMAT_VERSION } from "../db/migrate";
import { everyCall } from "./everyCall";
import { HOME, startServer } from "./harness";

const folder = fileURLToPath(new URL(`formats/${FORMAT_VERSION}`, import.meta.url));
rmSync(folder, { recursive: true, force: true });
const server = await startServer({ dataDir: `${folder}/data` });
const staff = await server.staff();
const partner = await server.partner({ fullName: "Sample Partner", at: HOME });
const calls = await everyCall(server, partner);
await server.booking({ customerName: "Sample Customer" });
await staff.ok("POST /staff/messages", {
  id: randomUUID(),
  title: "Sample",
  body: "नमूना",
  urgent: true,
});
await partner.ok("GET /messages");

const reads = [];
for (const [call, [line]] of calls) {
  // A workbook holds the time at which it was made.
  const isSheet = server.routes.find((route) => route.call === call).gives === "sheet";
  if (!call.startsWith("GET ") || isSheet) continue;
  const client = call.includes("/staff/") ? staff : partner;
  const body = await client.ok(line);
  reads.push({
    line,
    token: client.token,
    body: Buffer.isBuffer(body) ? body.toString("base64") : body,
  });
}

const sample = { nowMs: server.ctx.now(), phone: partner.phone, reads };
writeFileSync(
  `${folder}/sample.json`,
  await format(JSON.stringify(sample), { parser: "json", printWidth: 100 }),
);
await server.close();
