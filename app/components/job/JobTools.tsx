import IconNote from "@material-symbols/svg-400/rounded/edit_note.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import Button from "components/Button";
import { Line } from "components/Layout";
import type { Job } from "core/api/job";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

const TOOL = { small: true, kind: "outline", style: { flexGrow: 1 } } as const;

/** For more photos than are needed, and for a note. */
export default function JobTools({ job, onCamera }: { job: Job; onCamera(): void }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const addNote = () => navigation.navigate("Note", { assignmentId: job.assignmentId });
  return (
    <Line>
      <Button {...TOOL} icon={IconCamera} label={t("job.camera")} onPress={onCamera} />
      <Button {...TOOL} icon={IconNote} label={t("note.add")} onPress={addNote} />
    </Line>
  );
}
