import IconRemove from "@material-symbols/svg-400/rounded/delete.svg";
import Button from "components/Button";
import CheckRow from "components/CheckRow";
import Zoomable from "components/job/Zoomable";
import ReadState from "components/ReadState";
import Screen from "components/Screen";
import { refusalFor } from "core/job/transitions";
import { useJob } from "hooks/useOutbox";
import { usePhotoUri } from "hooks/usePhotoUri";
import { useTranslation } from "react-i18next";
import { recordStep } from "state/record";
import type { ScreenProps } from "types";

export default function PhotoScreen({ navigation, route: { params } }: ScreenProps<"Photo">) {
  const { t } = useTranslation();
  const read = usePhotoUri(params, false);
  const job = useJob(params.assignmentId)?.job;
  const photo = job?.photos.find(({ id }) => id === params.id);

  // It is at the top, since a second tap down where Start lies would start the job.
  const removal = { type: "remove_photo", photoId: params.id } as const;
  const remove = job && refusalFor(job, removal) === null && (
    <Button
      small
      kind="danger"
      icon={IconRemove}
      label={t("photo.remove")}
      onPress={async () => (await recordStep(job.assignmentId, removal)) && navigation.goBack()}
    />
  );

  const mark = (damaged: boolean) =>
    ({ type: "mark_damage", photoId: params.id, damaged }) as const;
  const damage = job && photo?.phase === "before" && refusalFor(job, mark(true)) === null && (
    <CheckRow
      label={t("photo.markDamage")}
      checked={Boolean(photo.damage)}
      onChange={(damaged) => void recordStep(job.assignmentId, mark(damaged))}
    />
  );

  return (
    <Screen fixed noKeyboard exit="close" title={t("photo.title")} action={remove} footer={damage}>
      {read.data ? (
        <Zoomable uri={read.data} label={t("photo.title")} />
      ) : (
        <ReadState read={read} />
      )}
    </Screen>
  );
}
