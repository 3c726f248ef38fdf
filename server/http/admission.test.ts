import { expect, test } from "vitest";
import { company } from "../testing/fixtures";
import { CALLS_IN_LINE } from "./admission";

test("calls beyond the line for the database are told to wait, and get in afterwards", async () => {
  const { partner } = await company();
  const calls = Array.from({ length: CALLS_IN_LINE + 100 }, () => partner.call("GET /me"));
  const refused = (await Promise.all(calls)).filter(({ status }) => status !== 200);
  expect(refused.length).toBeGreaterThan(0);
  expect(refused.length).toBeLessThanOrEqual(100);
  for (const { status, body, headers } of refused) {
    expect([status, body.code]).toEqual([503, "server_busy"]);
    expect(Number(headers["retry-after"])).toBeGreaterThan(0);
  }
  expect(await partner.outcome("GET /me")).toBe("200");
});
