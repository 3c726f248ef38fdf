import * as yup from "yup";
import { LIMITS } from "../limits";
import type { PayTo } from "../payTo";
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

const needed = (part: typeof ifsc) => part.required(problem("required"));

const FORMS = {
  upi: field.looseRecord({ upiId: needed(upiId) }),
  account: field.looseRecord({ accountNumber: needed(accountNumber), ifsc: needed(ifsc) }),
  none: yup
    .mixed<never>()
    .nullable()
    .defined()
    .transform(() => null),
};

/** The form holds all three fields, and `way` says which of them count. */
export const payToForm: yup.Lazy<PayTo | null> = yup.lazy(
  ({ way }: { way: keyof typeof FORMS }) => FORMS[way],
);
