import { PHOTO_LONG_EDGE_PX } from "core/job/thresholds";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { encodeJpeg } from "./jpeg.web";
import type { ViewfinderProps } from "./Viewfinder";

// expo-camera's web view cannot ask for a size, and mirrors any camera that names no direction.
const CAMERA: MediaStreamConstraints = {
  video: {
    facingMode: "environment",
    width: PHOTO_LONG_EDGE_PX,
    height: PHOTO_LONG_EDGE_PX * 0.75,
  },
};

export default function Viewfinder({ ref, torch, onReady, onError }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let open = true;
    const opening = navigator.mediaDevices.getUserMedia(CAMERA).then(
      (stream) => {
        const [camera] = stream.getVideoTracks();
        if (open && video.current) {
          camera?.addEventListener("ended", () => fail());
          video.current.srcObject = stream;
          setTrack(camera);
        }
        return camera;
      },
      () => void (open && fail()),
    );
    return () => {
      open = false;
      void opening.then((camera) => camera?.stop());
    };
  }, []);

  useEffect(() => {
    if (!track || !("torch" in track.getCapabilities())) return;
    // The photo can still be taken if the light is refused.
    track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => {});
  }, [track, torch]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!video.current) throw new Error("The camera is closed");
      const frame = await createImageBitmap(video.current);
      return { toJpeg: () => encodeJpeg(frame) };
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={onReady}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
    />
  );
}
