import { staffSchema } from "core/schemas/auth";
import type { MemberInput } from "core/schemas/member";
import { type Context, instantNow } from "../context";
import { checked } from "../refusal";
import { createAccount } from "./accounts";
import { hashPassword } from "./secrets";

export const createStaffAccount = (ctx: Context, { phone, name }: MemberInput, hash: string) =>
  createAccount(
    ctx,
    { phone, fullName: name, role: "staff", status: "approved", approvedAt: instantNow(ctx) },
    hash,
  );

/** Resolves to the new account's id. */
export async function addStaff(ctx: Context, typed: Record<string, unknown>): Promise<string> {
  const { password, ...member } = checked(staffSchema, typed);
  return createStaffAccount(ctx, member, await hashPassword(password));
}
