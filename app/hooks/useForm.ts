import { CallError } from "api/request";
import { check } from "core/schemas/check";
import { type FormikErrors, type FormikValues, useFormik } from "formik";
import { i18n } from "i18n";
import { useState } from "react";
import { describeProblem } from "utils/format";

interface FormOptions<Typed, Value> {
  schema: Parameters<typeof check<Value>>[0];
  initial: Typed;
  /** What the schema should see, where that is not simply what was typed. */
  toInput?(typed: Typed): unknown;
  /** Rejects with a message that is ready to show. */
  submit(value: Value): Promise<unknown>;
}

const byField = (entries: [string, string][]) =>
  // Reversed, so that the first problem in a list is the one shown at its field.
  Object.fromEntries(entries.map(([path, text]) => [path.split(/[.[]/)[0], text]).reverse());

/** Formik over a schema from `core`. What was typed stays, whatever goes wrong. */
export function useForm<Typed extends FormikValues, Value>(options: FormOptions<Typed, Value>) {
  const [failure, setFailure] = useState<string | null>(null);
  const checked = (typed: Typed) => check(options.schema, options.toInput?.(typed) ?? typed);

  const formik = useFormik<Typed>({
    initialValues: options.initial,
    validate(typed) {
      const problems = Object.entries(checked(typed).problems ?? {});
      return byField(problems.map(([path, cause]) => [path, describeProblem(cause)]));
    },
    async onSubmit(typed, { setErrors }) {
      const result = checked(typed);
      if (result.problems) return;
      setFailure(null);
      try {
        await options.submit(result.value);
      } catch (error) {
        const fields = error instanceof CallError ? error.body?.fields : undefined;
        setErrors(byField(Object.entries(fields ?? {})) as FormikErrors<Typed>);
        setFailure((error as Error).message);
      }
    },
  });

  type Name = keyof Typed & string;
  const errorAt = (name: Name) =>
    formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined;
  const set = <Key extends Name>(name: Key, value: Typed[Key]) => {
    setFailure(null);
    void formik.setFieldValue(name, value);
  };
  const invalid = formik.submitCount > 0 && !formik.isValid;

  return {
    values: formik.values,
    set,
    errorAt,
    /** Spread onto a `Field`. */
    field: (name: Name) => ({
      value: String(formik.values[name]),
      onChangeText: (text: string) => set(name, text as Typed[Name]),
      error: errorAt(name),
    }),
    submit: () => void formik.submitForm(),
    busy: formik.isSubmitting,
    dirty: formik.dirty,
    failure: failure ?? (invalid ? i18n.t("form.checkFields") : null),
  };
}

export type FormState = Pick<ReturnType<typeof useForm>, "submit" | "busy" | "dirty" | "failure">;
