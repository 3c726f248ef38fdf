import { staffSchema } from "core/schemas/auth";
import { type Context, instantNow } from "../context";
import { checked } from "../refusal";
import { createAccount } from "./accounts";
import { hashPassword } from "./secrets";

/** Resolves to the new account's id. */
export async function addStaff(ctx: Context, typed: Record<string, unknown>): Promise<string> {
  const { phone, name, password } = checked(staffSchema, typed);
  return createAccount(
    ctx,
    { phone, fullName: name, role: "staff", status: "approved", approvedAt: instantNow(ctx) },
    await hashPassword(password),
  );
}
