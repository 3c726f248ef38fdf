import type { PhotoKind } from "core/job/events";
import { photosOf } from "core/job/progress";
import { judgePhoto } from "core/photo/judge";
import { SECOND_MS } from "core/time";
import { withDeadline } from "device/deadline";
import { vibrate } from "device/haptics";
import { smallGrey } from "device/smallGrey";
import { showToast } from "device/toast";
import type { Shot } from "device/Viewfinder";
import { i18n } from "i18n";
import pLimit from "p-limit";
import { usePosition } from "./position";
import { saveOrWarn } from "./record";
import { outbox } from "./session";

/** What a shot is for. `replaces` names a photo that cannot be sent. */
export interface ShotPurpose {
  assignmentId: string;
  phase: PhotoKind;
  replaces?: string;
}

/** A photo that is stored, and is probably worth taking again. */
export interface DoubtfulPhoto {
  id: string;
  doubt: NonNullable<ReturnType<typeof judgePhoto>>;
}

/** A warning that takes longer than this is no longer about the shot just taken. */
const JUDGE_MS = 2 * SECOND_MS;

// One at a time keeps the photos in order, and a cheap phone's memory free. It outlives the screen.
const inTurn = pLimit(1);
const unsaved = new Map<Promise<DoubtfulPhoto | null>, string>();

/** A photo that cannot be judged gets no warning. The server judges it again. */
const doubtOf = (jpeg: Uint8Array) =>
  withDeadline(smallGrey(jpeg), JUDGE_MS).then(judgePhoto, () => null);

async function store(taking: Promise<Shot>, purpose: ShotPurpose): Promise<DoubtfulPhoto | null> {
  const { assignmentId, phase, replaces } = purpose;
  const queue = outbox();
  const step = { type: "photo", phase, fix: usePosition.getState().fix } as const;
  const shot = await taking.catch(() => null);
  return inTurn(async () => {
    const jpeg = await shot?.toJpeg().catch(() => null);
    if (!jpeg) {
      vibrate("warning");
      showToast(i18n.t("capture.shotFailed"));
      return null;
    }
    const [saved, doubt] = await Promise.all([
      saveOrWarn(() => queue.recordPhoto(assignmentId, step, jpeg, replaces)),
      doubtOf(jpeg),
    ]);
    const job = queue.getState().jobs.find((view) => view.job.assignmentId === assignmentId)?.job;
    const photo = job && photosOf(job, phase).at(-1);
    return saved && doubt && photo ? { id: photo.id, doubt } : null;
  });
}

/** Compresses, stores and judges a shot. If it never comes, the partner is told. */
export function saveShot(taking: Promise<Shot>, purpose: ShotPurpose) {
  const saving = store(taking, purpose).finally(() => unsaved.delete(saving));
  unsaved.set(saving, purpose.assignmentId);
  return saving;
}

/** Waits for this job's shots that are still being saved, and gives the doubtful ones among them. */
export async function shotsSaved(assignmentId: string): Promise<DoubtfulPhoto[]> {
  const own = [...unsaved].flatMap(([saving, id]) => (id === assignmentId ? [saving] : []));
  return (await Promise.all(own)).filter((photo) => photo !== null);
}
