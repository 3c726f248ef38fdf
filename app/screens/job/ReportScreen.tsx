import CheckRow from "components/CheckRow";
import Choices from "components/Choices";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import WithJob from "components/job/WithJob";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { isUnfinished } from "core/job/progress";
import { CANCELLATION_NOTICE } from "core/job/thresholds";
import { reasonSchema } from "core/schemas/reason";
import { showToast } from "device/toast";
import { useForm } from "hooks/useForm";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { recordStep } from "state/record";
import type { ScreenProps } from "types";

/** Each one-tap reason, and whether it means that the job cannot be done. */
const PRESETS = {
  report: { carMissing: true, entryRefused: true, noWater: false, damage: false },
  cancel: { carMissing: true, entryRefused: true, cannotReach: true, unwell: true },
  finished: { payWrong: false, cannotSend: false, damage: false },
};

function Report({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const form = useForm({
    schema: reasonSchema,
    initial: { reason: "", type: "report" as "report" | "cancel", cannotDo: false },
    toInput: ({ reason }) => ({ reason }),
    async submit({ reason }): Promise<void> {
      const step = cancelling
        ? { type: "cancel" as const }
        : { type: "report" as const, cannotDo: form.values.cannotDo };
      if (!(await recordStep(job.assignmentId, { ...step, reason })))
        throw new Error(t("form.notSaved"));
      showToast(t(cancelling ? "report.cancelled" : "report.sent"));
      if (cancelling) navigation.popTo("Home", { screen: "Today" });
      else navigation.goBack();
    },
  });
  const cancellable = job.status === "accepted";
  const cancelling = cancellable && form.values.type === "cancel";
  const presets = Object.entries(
    PRESETS[cancelling ? "cancel" : isUnfinished(job) ? "report" : "finished"],
  ).map(([key, cannotDo]) => {
    const label = t(`report.reasons.${key}`, { defaultValue: key });
    return { value: label, label, cannotDo };
  });

  function choosePreset(reason: string) {
    form.set("reason", reason);
    form.set(
      "cannotDo",
      presets.some(({ value, cannotDo }) => value === reason && cannotDo),
    );
  }

  return (
    <FormScreen
      title={t(cancellable ? "report.cancelOrReport" : "report.title")}
      form={form}
      submitLabel={t(cancelling ? "report.confirmCancel" : "report.send")}
    >
      {cancellable && (
        <Choices
          label={t("report.cancelOrReport")}
          options={[
            { value: "report" as const, label: t("report.title") },
            { value: "cancel" as const, label: t("report.cancel") },
          ]}
          chosen={form.values.type}
          onChoose={(type) => form.set("type", type)}
        />
      )}
      <Text quiet>
        {cancelling
          ? t("report.cancelText", {
              times: CANCELLATION_NOTICE.count,
              days: CANCELLATION_NOTICE.days,
            })
          : t("report.text")}
      </Text>
      <Choices
        label={t("report.common")}
        options={presets}
        chosen={form.values.reason}
        onChoose={choosePreset}
      />
      <Field multiline label={t("report.reason")} {...form.field("reason")} />
      {!cancelling && isUnfinished(job) && (
        <CheckRow
          label={t("report.cannotDo")}
          checked={form.values.cannotDo}
          onChange={(on) => form.set("cannotDo", on)}
        />
      )}
    </FormScreen>
  );
}

export default function ReportScreen({ route }: ScreenProps<"Report">) {
  return (
    <WithJob assignmentId={route.params.assignmentId}>{({ job }) => <Report job={job} />}</WithJob>
  );
}
