import * as yup from "yup";
import { LIMITS } from "../limits";
import { readPhone } from "../phone";
import { isProblem, type Problem, problem } from "../problem";
import { DAY_MS, isRealDate } from "../time";
import { plainDigits } from "../typed/digits";
import { withoutUnseen } from "../typed/unseen";

// yup's coercion would take 5 for "5" and 1 for true, and throws on {"toString": 1}.
const uncoerced = <Field extends yup.Schema>(field: Field): Field =>
  Object.assign(field, { transforms: [] });
const REQUIRED = problem("required");

/** Applies a tidying step to strings, and leaves anything else for the type check. */
export const tidied = (tidy: (text: string) => string) => (value: unknown) =>
  typeof value === "string" ? tidy(value) : value;

const anyText = () =>
  uncoerced(yup.string())
    .transform(tidied(withoutUnseen))
    .typeError(problem("not_text"))
    .required(REQUIRED);

const CONTROLS = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
/** Normalising takes time in the square of a pile's height. The two letters normalise to marks. */
export const PILED_MARKS = new RegExp(`[\\p{M}\uff9e\uff9f]{${LIMITS.marksOnALetter + 1}}`, "u");

const isPrintable = (text = "") => !CONTROLS.test(text) && !PILED_MARKS.test(text);

// yup runs every transform before any test, so text with a pile is cut to just enough to refuse.
const tidyParagraph = (typed: string) =>
  PILED_MARKS.exec(typed)?.[0] ?? typed.normalize().replace(/\r\n?/g, "\n").trim();

/** Text that may run over several lines. */
export const paragraph = (max: number) =>
  anyText()
    .transform(tidied(tidyParagraph))
    .max(max, problem("too_long", { max }))
    .test("printable", problem("unprintable"), isPrintable);

export const line = (max: number) =>
  paragraph(max).transform(tidied((typed) => typed.replace(/\s+/g, " ")));

/** Text that may be left out, null or blank, all of which give undefined. */
export const omittable = (field: yup.StringSchema<string>) =>
  field
    .transform((value: unknown) => (value === "" || value === null ? undefined : value))
    .optional();

export const choice = <Value extends string>(values: readonly Value[]) =>
  anyText().oneOf(values, problem("not_a_choice", { choices: values.join(", ") }));

export const id = () =>
  anyText()
    .transform(tidied((text) => text.toLowerCase()))
    // yup's own uuid() refuses version 7.
    .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, { message: problem("not_an_id") })
    .meta({ format: "uuid" });

export const phone = () =>
  line(LIMITS.nameChars)
    .transform(tidied((typed) => readPhone(typed) ?? typed))
    .test("phone", problem("not_a_phone"), (value) => !value || readPhone(value) === value);

export const plate = () =>
  anyText()
    .transform(
      tidied((typed) =>
        plainDigits(typed)
          .toUpperCase()
          .replace(/[\s./\p{Pd}\p{Cf}]/gu, ""),
      ),
    )
    .max(LIMITS.plateChars, problem("too_long", { max: LIMITS.plateChars }))
    .matches(/^[A-Z0-9]*$/, { message: problem("not_a_plate") });

export const date = () =>
  anyText()
    .test("date", problem("not_a_date"), (value) => !value || isRealDate(value))
    .meta({ format: "date" });

export const time = () =>
  anyText().matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: problem("not_a_time") });

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const isInstant = (text: string) =>
  INSTANT.test(text) && isRealDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));

export const instant = () =>
  anyText()
    .test("instant", problem("not_an_instant"), (value) => value === undefined || isInstant(value))
    .meta({ format: "date-time" });

export const number = (min: number, max: number) =>
  uncoerced(yup.number())
    .typeError(problem("not_a_number"))
    .required(REQUIRED)
    .min(min, problem("out_of_range", { min, max }))
    .max(max, problem("out_of_range", { min, max }));

export const wholeNumber = (min: number, max: number) =>
  number(min, max).integer(problem("not_whole"));

/** A number that may come as text, from a form or a query string. */
export const numeric = (field: yup.NumberSchema<number>) =>
  field.transform((value: unknown) => {
    if (typeof value !== "string") return value;
    const text = plainDigits(withoutUnseen(value)).trim();
    return text === "" ? undefined : /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : NaN;
  });

// A phone whose battery ran flat can wake up in 1970.
const MAX_OFFSET_MS = 100 * 365 * DAY_MS;
export const clockOffset = () => number(-MAX_OFFSET_MS, MAX_OFFSET_MS).optional();

export const yesOrNo = () =>
  uncoerced(yup.boolean()).typeError(problem("not_yes_or_no")).required(REQUIRED);

export const list = <Item>(item: yup.ISchema<Item>, min: number, max: number) =>
  yup
    .array(item)
    // Cut first, or yup would check every item of an oversized list before its length.
    .transform((raw: unknown) => (Array.isArray(raw) ? raw.slice(0, max + 1) : raw))
    .typeError(problem("not_a_list"))
    .required(REQUIRED)
    .min(min, problem("too_few", { min }))
    .max(max, problem("too_many", { max }));

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** An object with these fields. Any others are dropped. */
export function looseRecord<Shape extends yup.ObjectShape>(shape: Shape) {
  const known = Object.keys(shape);
  return (
    yup
      .object(shape)
      // yup would look a key such as "constructor" up among its own fields, and throw.
      .transform((raw: unknown) =>
        isObject(raw) ? Object.fromEntries(known.map((key) => [key, raw[key]])) : raw,
      )
      .default(undefined)
      .typeError(problem("not_an_object"))
      .required(REQUIRED)
  );
}

/** An object with these fields and no others. */
export const record = <Shape extends yup.ObjectShape>(shape: Shape) =>
  looseRecord(shape).test("known", (_value, { originalValue, createError }) => {
    const keys = isObject(originalValue) ? Object.keys(originalValue) : [];
    const name = keys.find((key) => !Object.hasOwn(shape, key))?.slice(0, LIMITS.nameChars);
    return name === undefined || createError({ message: problem("unknown_field", { name }) });
  });

/** A form's version of a field: `read` turns what was typed into the value, or says why it can't. */
export function typed<Field extends yup.Schema>(
  field: Field,
  read: (text: string) => yup.InferType<Field> | Problem,
): yup.Lazy<yup.InferType<Field>> {
  const max = LIMITS.typedValueChars;
  const readShort = (text: string) =>
    text.length > max ? problem("too_long", { max }) : read(text);
  return yup.lazy((raw: unknown) => {
    const text = typeof raw === "string" ? withoutUnseen(raw) : "";
    const value = text.trim() ? readShort(text) : undefined;
    return isProblem(value)
      ? yup.mixed().test("typed", value, () => false)
      : field.transform(() => value);
  });
}
