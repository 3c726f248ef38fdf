import { withDeadline } from "device/deadline";
import { vibrate } from "device/haptics";
import type { ViewfinderHandle } from "device/Viewfinder";
import { useRef, useState } from "react";
import { type DoubtfulPhoto, saveShot, type ShotPurpose } from "state/shots";

/** The shutter is free again as soon as the picture is taken. Storing and judging follow. */
export function useCapture(purpose: ShotPurpose) {
  const camera = useRef<ViewfinderHandle>(null);
  const [shooting, setShooting] = useState(false);
  const [saving, setSaving] = useState(0);
  const [doubtful, setDoubtful] = useState<DoubtfulPhoto[]>([]);

  async function shoot(): Promise<void> {
    if (!camera.current) return;
    vibrate("tap");
    setShooting(true);
    setSaving((count) => count + 1);
    const taking = withDeadline(camera.current.capture()).finally(() => setShooting(false));
    const photo = await saveShot(taking, purpose);
    setSaving((count) => count - 1);
    if (!photo) return;
    vibrate("warning");
    setDoubtful((photos) => [...photos, photo]);
  }

  const accept = (id: string) => setDoubtful((photos) => photos.filter((photo) => photo.id !== id));

  return { camera, shoot, shooting, saving, doubtful, accept };
}
