import CheckRow from "components/CheckRow";
import Choices from "components/Choices";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import WithJob from "components/job/WithJob";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { meansCannotDo, type Preset, PRESETS_FOR } from "core/job/presets";
import { isUnfinished } from "core/job/progress";
import { CANCELLATION_NOTICE } from "core/job/thresholds";
import { jobReasonSchema } from "core/schemas/job";
import { showToast } from "device/toast";
import { useMoveOn } from "hooks/job/useMoveOn";
import { useForm } from "hooks/useForm";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { recordStep } from "state/record";
import type { ScreenProps } from "types";
import { presetWords } from "utils/flagWords";

interface Typed {
  type: "report" | "cancel";
  preset: Preset | undefined;
  reason: string;
  cannotDo: boolean;
}

const BLANK: Typed = { type: "report", preset: undefined, reason: "", cannotDo: false };

function Report({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const moveOn = useMoveOn();
  const form = useForm({
    schema: jobReasonSchema,
    initial: BLANK,
    toInput: ({ preset, reason }) => ({ preset, reason }),
    async submit(why): Promise<void> {
      const cannotDo = isUnfinished(job) && form.values.cannotDo;
      const step = cancelling ? { type: "cancel" as const } : { type: "report" as const, cannotDo };
      if (!(await recordStep(job.assignmentId, { ...step, ...why })))
        throw new Error(t("form.notSaved"));
      showToast(t(cancelling ? "report.cancelled" : "report.sent"));
      if (cancelling) navigation.popTo("Home", { screen: "Today" });
      else if (cannotDo) moveOn();
      else navigation.goBack();
    },
  });
  const cancellable = job.status === "accepted";
  const cancelling = cancellable && form.values.type === "cancel";
  const presets: Preset[] =
    PRESETS_FOR[cancelling ? "cancel" : isUnfinished(job) ? "report" : "finished"];

  function choosePreset(preset: Preset | undefined) {
    form.set("preset", preset);
    form.set("cannotDo", preset !== undefined && meansCannotDo(preset));
  }

  function chooseType(type: Typed["type"]) {
    form.set("type", type);
    const offered: (Preset | undefined)[] = PRESETS_FOR[type];
    if (!offered.includes(form.values.preset)) choosePreset(undefined);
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
          onChoose={chooseType}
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
        options={presets.map((value) => ({ value, label: presetWords(value) }))}
        chosen={form.values.preset}
        onChoose={choosePreset}
      />
      <Field
        multiline
        label={t(form.values.preset ? "report.more" : "report.reason")}
        {...form.field("reason")}
      />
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
