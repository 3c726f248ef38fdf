import IconBlurred from "@material-symbols/svg-400/rounded/blur_on.svg";
import IconDark from "@material-symbols/svg-400/rounded/dark_mode.svg";
import IconTorch from "@material-symbols/svg-400/rounded/flashlight_on-fill.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import type { Job } from "core/api/job";
import { useTranslation } from "react-i18next";
import { recordStep } from "state/record";
import { saveSettings, useSettings } from "state/settings";
import type { DoubtfulPhoto } from "state/shots";

interface Props {
  job: Job;
  photo: DoubtfulPhoto;
  onAccept(id: string): void;
}

const ANSWER = {
  small: true,
  kind: "outline",
  style: { flexGrow: 1, paddingHorizontal: 8 },
} as const;

/** The photo is already stored and counts, so this can be ignored. Retake removes it. */
export default function PhotoWarning({ job, photo: { id, doubt }, onAccept }: Props) {
  const { t } = useTranslation();
  const torch = useSettings((settings) => settings.torch);
  const offersTorch = doubt === "dark" && !torch;

  function retake() {
    if (offersTorch) void saveSettings({ torch: true });
    return recordStep(job.assignmentId, { type: "remove_photo", photoId: id });
  }

  return (
    <Banner alert icon={doubt === "dark" ? IconDark : IconBlurred} title={t(`capture.${doubt}`)}>
      <Line>
        <Button
          {...ANSWER}
          icon={offersTorch ? IconTorch : undefined}
          label={t("capture.retake")}
          spoken={offersTorch ? t("capture.retakeWithTorch") : undefined}
          onPress={retake}
        />
        <Button {...ANSWER} label={t("capture.useAnyway")} onPress={() => onAccept(id)} />
      </Line>
    </Banner>
  );
}
