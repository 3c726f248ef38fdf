import { CallError } from "api/request";
import { check } from "core/schemas/check";
import { type FormikValues, useFormik } from "formik";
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

type Errors = Record<string, string | undefined>;

const byField = (entries: [string, string][]): Errors =>
  // Reversed, so that the first problem in a list is the one shown at its field.
  Object.fromEntries(entries.map(([path, text]) => [path.split(/[.[]/)[0], text]).reverse());

/** Formik over a schema from `core`. What was typed stays, whatever goes wrong. */
export function useForm<Typed extends FormikValues, Value>(options: FormOptions<Typed, Value>) {
  const [failure, setFailure] = useState<{ message: string; errors: Errors } | null>(null);
  const checked = (typed: Typed) => check(options.schema, options.toInput?.(typed) ?? typed);

  const formik = useFormik<Typed>({
    initialValues: options.initial,
    async onSubmit(typed) {
      setFailure(null);
      const result = checked(typed);
      if (result.problems) return;
      try {
        await options.submit(result.value);
      } catch (error) {
        const fields = error instanceof CallError ? error.body?.fields : undefined;
        const errors = byField(Object.entries(fields ?? {}));
        setFailure({ message: (error as Error).message, errors });
      }
    },
  });

  // Not Formik's own errors, which go stale when one tap sets two fields.
  const problems = formik.submitCount > 0 ? checked(formik.values).problems : undefined;
  const errors = byField(
    Object.entries(problems ?? {}).map(([path, cause]) => [path, describeProblem(cause)]),
  );

  type Name = keyof Typed & string;
  const errorAt = (name: Name) => errors[name] ?? failure?.errors[name];
  const set = <Key extends Name>(name: Key, value: Typed[Key]) => {
    setFailure(null);
    void formik.setFieldValue(name, value);
  };
  // The first error is scrolled into view, so only further ones need pointing out.
  const several = Object.keys(errors).length > 1;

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
    /** Changes each time that a try has ended with the form still open. It is 0 during one. */
    refusals: formik.isSubmitting ? 0 : formik.submitCount,
    failure: failure?.message ?? (several ? i18n.t("form.checkFields") : null),
  };
}

export type FormState = Pick<
  ReturnType<typeof useForm>,
  "submit" | "busy" | "dirty" | "refusals" | "failure"
>;
