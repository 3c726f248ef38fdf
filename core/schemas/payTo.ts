import { LIMITS } from "../limits";
import { problem, type ProblemCode } from "../problem";
import { plainDigits } from "../typed/digits";
import * as field from "./fields";

const code = (tidy: (text: string) => string, shape: RegExp, otherwise: ProblemCode) =>
  field.omittable(
    field
      .line(LIMITS.nameChars)
      .transform(field.tidied((typed) => tidy(plainDigits(typed).replaceAll(" ", ""))))
      .matches(shape, { message: problem(otherwise) }),
  );

// A dot after the @ makes it an e-mail address.
const upiId = code((text) => text.toLowerCase(), /^\w[\w.-]+@[a-z][a-z\d]+$/, "not_a_upi_id");

const accountNumber = code(
  (text) => text.replace(/\p{Pd}/gu, ""),
  /^\d{6,18}$/,
  "not_an_account_number",
);

// The fifth character is always a zero, which people take for the letter.
const ifsc = code(
  (text) => text.toUpperCase().replace(/^(.{4})O/, (_, bank) => `${bank}0`),
  /^[A-Z]{4}0[A-Z\d]{6}$/,
  "not_an_ifsc",
);

const unlessUpi = (part: typeof ifsc) =>
  part
    .test("needed", problem("required"), (value, { parent }) => Boolean(value || parent.upiId))
    .test("alone", problem("upi_or_account"), (value, { parent }) => !(value && parent.upiId));

export const payToSchema = field.record({
  upiId,
  accountNumber: unlessUpi(accountNumber),
  ifsc: unlessUpi(ifsc),
});

export const upiSchema = field.record({ upiId: upiId.required(problem("required")) });
