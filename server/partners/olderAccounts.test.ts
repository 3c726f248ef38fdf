import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { scratchFolder } from "../testing/fixtures";
import { manualClock, startServer } from "../testing/harness";

const fixture = (name) => new URL(`../testing/formats/2/${name}`, import.meta.url);
const { nowMs, phone } = JSON.parse(readFileSync(fixture("sample.json")));

/** The sample data of format 2, after these statements. */
async function upgraded(statements) {
  const dataDir = scratchFolder();
  cpSync(fixture("data"), dataDir, { recursive: true });
  new Sqlite(join(dataDir, "partner-workforce.sqlite")).exec(statements).close();
  const server = await startServer({ dataDir, clock: manualClock(nowMs) });
  onTestFinished(() => server.close());
  return { server, staff: await server.staff({ phone: "+917000000001" }) };
}

test("an account whose two numbers differ keeps both, until staff choose one", async () => {
  const { server, staff } = await upgraded(
    `update partners set phone = '+917087654321', "searchText" = 'josé 917087654321',
      city = 'इंदौर', "cityKey" = 'इंदौर' where phone = '${phone}'`,
  );
  const me = await (await server.signIn({ phone })).ok("GET /me");
  expect(me).toMatchObject({ phone: "+917087654321", signInPhone: phone });
  const finds = async (text) =>
    (await staff.all(`/staff/partners?search=${text}`)).map((p) => p.id);
  expect(await finds("jose")).toEqual([me.id]);
  expect(await staff.ok("GET /staff/messages/audience?audienceCity=Indore")).toEqual({
    recipients: 1,
  });

  await staff.ok(`PATCH /staff/partners/${me.id}`, { fullName: "Jose" });
  for (const number of ["7087654321", phone.slice(3)]) expect(await finds(number)).toEqual([me.id]);
  await staff.ok(`PATCH /staff/partners/${me.id}`, { phone: "7087654321" });
  const again = await (await server.signIn({ phone: "7087654321" })).ok("GET /me");
  expect(again).toMatchObject({ id: me.id, signInPhone: null });
});

test("a stored reference has the bank's part set apart", async () => {
  const typed = "412345678901 ramesh.yadav@okaxis";
  const { staff } = await upgraded(`update payouts set "providerRef" = '${typed}'`);
  const [payout] = await staff.all("/staff/payouts");
  expect(payout).toMatchObject({ providerRef: typed, bankRef: "412345678901" });
});
