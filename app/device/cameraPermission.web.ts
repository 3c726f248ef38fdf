import type * as Native from "./cameraPermission";

/** Some browsers report "prompt" even after an answer. */
let allowed = false;

export const hasCameraPermission: typeof Native.hasCameraPermission = async () => {
  const { state } = await navigator.permissions.query({ name: "camera" });
  return state === "prompt" ? allowed : state === "granted";
};

export const askForCamera: typeof Native.askForCamera = async () => {
  allowed = await navigator.mediaDevices.getUserMedia({ video: true }).then(
    (stream) => {
      stream.getTracks().forEach((track) => track.stop());
      return true;
    },
    // A missing or busy camera is not a refusal. The viewfinder reports it.
    (error: DOMException) => error.name !== "NotAllowedError",
  );
  return allowed;
};
