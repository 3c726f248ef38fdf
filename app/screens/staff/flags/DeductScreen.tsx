import Field from "components/Field";
import FormScreen from "components/FormScreen";
import AmountField from "components/staff/AmountField";
import JobPayRow from "components/staff/flags/JobPayRow";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import { alsoPaid, seenOf } from "core/job/review";
import { formatRupees } from "core/money";
import { deductForm } from "core/schemas/flag";
import { readRupees } from "core/typed/amount";
import { useJobBeingDecided } from "hooks/staff/flags/useJobBeingDecided";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { readable } from "utils/typed";

export default function DeductScreen({ route }: ScreenProps<"Deduct">) {
  const { t } = useTranslation("staff");
  const { read, booking, job, send } = useJobBeingDecided(route.params);
  const afterCredit = job?.pay === "credited";
  const form = useForm({
    schema: deductForm,
    initial: { amountPaise: "", note: "" },
    submit(deduction) {
      const done = t("deduct.done", { amount: formatRupees(deduction.amountPaise) });
      const params = { assignmentId: route.params.assignmentId };
      const body = { ...deduction, afterCredit, seen: job && seenOf(job) };
      return send(write("POST /staff/flags/{assignmentId}/deduct", { params, body }), done);
    },
  });
  const title = t("deduct.title");
  if (!booking || !job)
    return <LoadingScreen title={title} read={read} missing={Boolean(booking)} />;
  const deducted = readable(readRupees(form.values.amountPaise)) ?? Infinity;
  const left = job.payoutAmountPaise - deducted;
  const paysTwice = !afterCredit && alsoPaid(job.standing).length > 0;

  return (
    <FormScreen form={form} title={title} submitLabel={paysTwice ? t("standing.twice") : title}>
      <JobPayRow job={job} booking={booking} />
      <AmountField
        label={t("shared.amount")}
        hint={t("shared.upTo", { amount: formatRupees(job.payoutAmountPaise) })}
        {...form.field("amountPaise")}
      />
      {left >= 0 && (
        <Text kind="strong">
          {t(afterCredit ? "deduct.kept" : "deduct.left", { amount: formatRupees(left) })}
        </Text>
      )}
      <Field
        multiline
        label={t("shared.note")}
        hint={t("deduct.noteHint")}
        {...form.field("note")}
      />
    </FormScreen>
  );
}
