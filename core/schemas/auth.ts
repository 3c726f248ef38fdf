import * as yup from "yup";
import { OAUTH_CLIENT_ID } from "../api/common";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import { plainDigits } from "../typed/digits";
import { withoutUnseen } from "../typed/unseen";
import { optionalStamp } from "./duty";
import * as field from "./fields";

const PARAMETER_CHARS = 500;
const { min, max } = LIMITS.passwordChars;

/** OAuth asks a server to ignore the parameters that it does not know. */
const parameters = <Shape extends yup.ObjectShape>(shape: Shape) =>
  field.record(shape).test({ name: "known", exclusive: true, test: () => true });

/** Text that is taken exactly as it came. */
const verbatim = (chars: number) =>
  yup
    .string()
    .strict()
    .typeError(problem("not_text"))
    .max(chars, problem("too_long", { max: chars }));

const parameter = () => verbatim(PARAMETER_CHARS).required(problem("required"));

const password = verbatim(max)
  .required(problem("required"))
  .min(min, problem("too_short", { min }))
  .test("seen", problem("required"), (typed = "") => withoutUnseen(typed) !== "");

const authorizeFields = {
  response_type: field.choice(["code"]),
  client_id: field.choice([OAUTH_CLIENT_ID]),
  redirect_uri: parameter(),
  code_challenge: parameter().matches(/^[\w-]{43}$/, { message: problem("bad_challenge") }),
  code_challenge_method: field.choice(["S256"]),
  state: verbatim(PARAMETER_CHARS),
  ui_locales: verbatim(PARAMETER_CHARS),
};

export const authorizeSchema = parameters(authorizeFields);

/** The hosted page's form, whose other fields are checked only once the page can show the error. */
export const authorizeFormSchema = parameters({
  ...authorizeFields,
  intent: field.choice(["sign-in", "create", "reset"]),
  phone: yup.mixed(),
  password: yup.mixed(),
  code: yup.mixed(),
});

export const authorizePageSchema = parameters({
  ...authorizeFields,
  intent: field.choice(["sign-in", "reset"]).optional(),
});

const credentials = { phone: field.phone(), password };

export const signInSchema = parameters(credentials);

export const resetSchema = parameters({
  ...credentials,
  code: field
    .line(LIMITS.nameChars)
    .transform(field.tidied((typed) => plainDigits(typed).replace(/[\s-]/g, ""))),
});

export const tokenSchema = parameters({
  grant_type: field.choice(["authorization_code"]),
  client_id: field.choice([OAUTH_CLIENT_ID]),
  code: parameter(),
  code_verifier: parameter(),
  redirect_uri: parameter(),
});

export const revokeSchema = parameters({
  token: parameter(),
  ...optionalStamp,
  // A form sends its numbers as text.
  clockOffsetMs: field.numeric(optionalStamp.clockOffsetMs.defined()).optional(),
});

export const staffSchema = field.record({
  phone: field.phone(),
  name: field.line(LIMITS.nameChars),
  password,
});

export type AuthorizeRequest = yup.InferType<typeof authorizeSchema>;
export type RevokeRequest = yup.InferType<typeof revokeSchema>;
export type TokenRequest = yup.InferType<typeof tokenSchema>;
