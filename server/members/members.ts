import type { Member, NewMember } from "core/api/member";
import { staffSchema } from "core/schemas/auth";
import type { MemberInput, MembersQuery } from "core/schemas/member";
import { credentialsOf, NO_PASSWORD, removeCredentials } from "../auth/accounts";
import { lockForCode, setPassword, storeCode, voidCodesIssuedBy } from "../auth/resetCodes";
import { hashPassword } from "../auth/secrets";
import { createStaffAccount } from "../auth/staff";
import { signOutEverywhere } from "../auth/tokens";
import { type Context, inTransaction, withPartner } from "../context";
import { mapPage, newestFirst, pageOf } from "../db/paging";
import type { PartnerRow } from "../db/tables";
import { saveDetails } from "../partners/details";
import { updatePartner } from "../partners/rows";
import { requireOtherStaff, withAccount } from "../partners/status";
import { againstRule, checked, fieldAgainstRule, refusal } from "../refusal";

const memberView = ({ id, fullName, phone, status, createdAt }: PartnerRow): Member => ({
  id,
  fullName,
  phone,
  status,
  createdAt,
});

export async function listMembers(ctx: Context, { removed, cursor }: MembersQuery) {
  const members = ctx.db
    .selectFrom("partners")
    .selectAll()
    .where("role", "=", "staff")
    .where("status", removed === "true" ? "!=" : "=", "approved")
    .where("deletedAt", "is", null);
  return mapPage(await pageOf(members, newestFirst("partners"), cursor), memberView);
}

/** Adding someone again gives a new code, for as long as they have chosen no password. */
export const addMember = (ctx: Context, input: MemberInput, staffId: string) =>
  inTransaction(ctx, async (tx): Promise<NewMember> => {
    const known = await credentialsOf(tx, input.phone);
    const id = known?.partnerId ?? (await createStaffAccount(tx, input, NO_PASSWORD));
    const member = await lockForCode(tx, id, staffId);
    // Read under the lock, since they may be choosing their password just now.
    if ((await credentialsOf(tx, input.phone))?.passwordHash !== NO_PASSWORD) {
      throw fieldAgainstRule("phone", "phone_taken");
    }
    const named = await saveDetails(tx, member, { fullName: input.name });
    return { ...memberView(named), ...(await storeCode(tx, id, staffId)) };
  });

/** Ends their sign-ins and the codes that they issued. Their name stays, for the history. */
export const removeMember = (ctx: Context, id: string) =>
  withAccount(ctx, id, async (tx, member): Promise<Member> => {
    if (member.role !== "staff") throw refusal(404, "not_found");
    await requireOtherStaff(tx, member);
    if (!(await removeCredentials(tx, id))) return memberView(member);
    await signOutEverywhere(tx, id);
    await voidCodesIssuedBy(tx, id);
    return memberView(await updatePartner(tx, id, { status: "suspended" }));
  });

async function staffIdOf(ctx: Context, phone: string): Promise<string> {
  const member = await ctx.db
    .selectFrom("credentials")
    .innerJoin("partners", "partners.id", "credentials.partnerId")
    .select("partners.id")
    .where("credentials.phone", "=", phone)
    .where("role", "=", "staff")
    .executeTakeFirst();
  if (!member) throw againstRule("no_such_staff");
  return member.id;
}

export async function removeStaffByPhone(ctx: Context, typed: { phone: string }): Promise<Member> {
  const { phone } = checked(staffSchema.pick(["phone"]), typed);
  return removeMember(ctx, await staffIdOf(ctx, phone));
}

export async function resetStaffPassword(ctx: Context, typed: { phone: string; password: string }) {
  const { phone, password } = checked(staffSchema.pick(["phone", "password"]), typed);
  const passwordHash = await hashPassword(password);
  await withPartner(ctx, await staffIdOf(ctx, phone), (tx, { id }) =>
    setPassword(tx, id, passwordHash),
  );
}
