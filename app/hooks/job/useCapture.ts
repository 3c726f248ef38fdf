import type { Phase } from "core/job/events";
import { vibrate } from "device/haptics";
import { showToast } from "device/toast";
import type { ViewfinderHandle } from "device/Viewfinder";
import { i18n } from "i18n";
import pLimit from "p-limit";
import { useRef, useState } from "react";
import { usePosition } from "state/position";
import { saveOrWarn } from "state/record";
import { outbox } from "state/session";

// One at a time keeps the photos in order, and a cheap phone's memory free. It outlives the screen.
const inTurn = pLimit(1);

/** Resolves once every photo taken so far is saveOrWarn, or has failed. */
export const photosSaved = (): Promise<void> => inTurn(() => undefined);

/** The shutter is free again as soon as the picture is taken. Compressing and storing follow. */
export function useCapture(assignmentId: string, phase: Phase, replaces?: string) {
  const camera = useRef<ViewfinderHandle>(null);
  const [shooting, setShooting] = useState(false);
  const [saving, setSaving] = useState(0);

  async function shoot(): Promise<void> {
    const queue = outbox();
    const step = { type: "photo", phase, fix: usePosition.getState().fix } as const;
    vibrate("tap");
    setShooting(true);
    setSaving((count) => count + 1);
    const taking = camera.current?.capture().catch(() => null);
    void taking?.then(() => setShooting(false));
    await inTurn(async () => {
      const shot = await taking;
      if (!shot) return showToast(i18n.t("capture.shotFailed"));
      await saveOrWarn(async () =>
        queue.recordPhoto(assignmentId, step, await shot.toJpeg(), replaces),
      );
    });
    setSaving((count) => count - 1);
  }

  return { camera, shoot, shooting, saving };
}
