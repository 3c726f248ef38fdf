import { expect, test } from "vitest";
import { company, times } from "../testing/fixtures";
import { removeStaffByPhone, resetStaffPassword } from "./members";

const MEERA = { name: "Meera Nair", phone: "98765 43210" };
const remove = ({ id }) => `POST /staff/members/${id}/remove`;
const setStatus = ({ id }, status) => [
  `POST /staff/partners/${id}/status`,
  { status, reason: "Left" },
];
const useCode = (server, { phone }, { code }) =>
  server.signIn({ phone, code, intent: "reset", password: "my own password" });

test("a new member chooses their password with a code, which adding them again replaces", async () => {
  const { server, staff, partner } = await company();
  const lost = await staff.ok("POST /staff/members", MEERA);
  await expect(server.signIn(MEERA)).rejects.toThrow("400");
  const added = await staff.ok("POST /staff/members", MEERA);
  await expect(useCode(server, MEERA, lost)).rejects.toThrow("400");
  const meera = await useCode(server, MEERA, added);
  expect((await meera.all("/staff/members")).map(({ id }) => id)).toEqual([lost.id, staff.id]);
  for (const phone of [MEERA.phone, partner.phone]) {
    expect(await staff.outcome("POST /staff/members", { ...MEERA, phone })).toBe("422 phone_taken");
  }
});

test("removal ends a member's sign-ins and the codes that they issued, and no others", async () => {
  const { server, staff, partner } = await company();
  const [leaver, other] = [await server.staff({}), await server.partner()];
  const theirs = await leaver.ok(`POST /staff/partners/${partner.id}/reset-code`);
  const invited = await leaver.ok("POST /staff/members", MEERA);
  const ours = await staff.ok(`POST /staff/partners/${other.id}/reset-code`);
  await times(2, () => staff.ok(remove(leaver)));

  expect(await leaver.outcome("GET /me")).toBe("401 unauthorized");
  await expect(server.signIn(leaver)).rejects.toThrow("400");
  await expect(useCode(server, partner, theirs)).rejects.toThrow("400");
  await expect(useCode(server, MEERA, invited)).rejects.toThrow("400");
  expect(await (await useCode(server, other, ours)).outcome("GET /me")).toBe("200");
  expect(await staff.outcome(...setStatus(leaver, "approved"))).toBe("422 member_removed");
  expect(await staff.ok(`GET /staff/partners/${leaver.id}`)).toMatchObject({ canSignIn: false });
  expect(await staff.all("/staff/members?removed=true")).toMatchObject([{ id: leaver.id }]);

  const request = await staff.ok(`POST /staff/partners/${leaver.id}/deletion-request`);
  await staff.ok(`POST /staff/deletion-requests/${request.id}/status`, { status: "done" });
  expect(await staff.all("/staff/members?removed=true")).toEqual([]);
});

test("suspending a staff member also ends the codes that they issued", async () => {
  const { server, staff, partner } = await company();
  const leaver = await server.staff({});
  const theirs = await leaver.ok(`POST /staff/partners/${partner.id}/reset-code`);
  expect(await staff.ok(...setStatus(leaver, "suspended"))).toMatchObject({ canSignIn: true });
  await expect(useCode(server, partner, theirs)).rejects.toThrow("400");
});

test("a code issued while its issuer is being removed never works", async () => {
  const { server, staff } = await company();
  for (let round = 0; round < 10; round++) {
    const [leaver, partner] = [await server.staff({}), await server.partner()];
    const [{ body }] = await Promise.all([
      leaver.call(`POST /staff/partners/${partner.id}/reset-code`),
      staff.ok(remove(leaver)),
    ]);
    await expect(useCode(server, partner, body)).rejects.toThrow("400");
  }
});

test("a staff password is reset from the command line, and never by a colleague", async () => {
  const { server, staff, partner } = await company();
  const colleague = await server.staff({});
  const byCode = await staff.outcome(`POST /staff/partners/${colleague.id}/reset-code`);
  expect([byCode, await colleague.outcome("GET /me")]).toEqual(["422 staff_password", "200"]);

  const reset = { phone: colleague.phone, password: "a new password" };
  await resetStaffPassword(server.ctx, reset);
  expect(await colleague.outcome("GET /me")).toBe("401 unauthorized");
  expect(await (await server.signIn(reset)).outcome("GET /staff/members")).toBe("200");
  await expect(resetStaffPassword(server.ctx, { ...reset, phone: partner.phone })).rejects.toThrow(
    "no_such_staff",
  );
});

test("neither the last staff account nor a partner can be removed", async () => {
  const { server, staff, partner } = await company();
  expect(await staff.outcome(remove(partner))).toBe("404 not_found");
  await removeStaffByPhone(server.ctx, { phone: (await server.staff({})).phone.slice(3) });
  expect(await staff.outcome(remove(staff))).toBe("422 last_staff");
});
