import { text } from "node:stream/consumers";
import { confirm, input, password } from "@inquirer/prompts";
import { staffSchema } from "core/schemas/auth";
import { check } from "core/schemas/check";
import type { Schema } from "yup";
import { addStaff } from "../auth/staff";
import type { Context } from "../context";
import { sayProblem } from "../http/text";
import { removeStaffByPhone, resetStaffPassword } from "../members/members";
import { activeStaffIds } from "../partners/status";

const validate = (name: keyof typeof staffSchema.fields) => (typed: string) => {
  const cause = check(staffSchema.fields[name] as Schema, typed).problems?.[""];
  return cause ? sayProblem("en", cause) : true;
};

/** Never an argument, which would show in the process list and the shell's history. */
async function askPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, "");
  const chosen = await password({
    message: "Password:",
    mask: true,
    validate: validate("password"),
  });
  await password({
    message: "Password again:",
    mask: true,
    validate: (typed) => typed === chosen || "The two passwords differ.",
  });
  return chosen;
}

export async function createStaff(ctx: Context, details: { phone: string; name: string }) {
  await addStaff(ctx, { ...details, password: await askPassword() });
  console.log("The staff account is ready. Sign in with its phone number and password.");
}

export async function removeStaff(ctx: Context, details: { phone: string }) {
  await removeStaffByPhone(ctx, details);
  console.log(
    "The staff account is removed. Its sign-ins, and the reset codes it gave, have ended.",
  );
}

export async function resetPassword(ctx: Context, details: { phone: string }) {
  await resetStaffPassword(ctx, { ...details, password: await askPassword() });
  console.log("The password is changed, and the account is signed out everywhere.");
}

export async function offerFirstStaff(ctx: Context): Promise<void> {
  if ((await activeStaffIds(ctx)).length > 0) return;
  const onTerminal = process.stdin.isTTY && process.stdout.isTTY;
  if (
    onTerminal &&
    (await confirm({ message: "There is no staff account yet. Create one now?" }))
  ) {
    const phone = await input({ message: "Phone number:", validate: validate("phone") });
    const name = await input({ message: "Name:", validate: validate("name") });
    return createStaff(ctx, { phone, name });
  }
  console.log("There is no staff account yet. Create one with: add-staff --phone P --name N");
  console.log("If this company is not new, check DATA_DIR and DATABASE_URL: its data is not here.");
}
