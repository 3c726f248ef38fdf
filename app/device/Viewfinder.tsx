import { CameraView } from "expo-camera";
import { type Ref, useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { toJpeg } from "./jpeg";

/** A picture that has been taken and not yet compressed. It can be compressed once. */
export interface Shot {
  toJpeg(): Promise<Uint8Array>;
}

export interface ViewfinderHandle {
  capture(): Promise<Shot>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  torch: boolean;
  onReady(): void;
  onError(): void;
}

/** Fills its parent. */
export default function Viewfinder({ ref, torch, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      // Turning the picture upright is left to compression, so the shutter is free sooner.
      const picture = await camera.current?.takePictureAsync({
        skipProcessing: true,
        quality: 0.9,
        shutterSound: false,
      });
      if (!picture) throw new Error("The camera is closed");
      return { toJpeg: () => toJpeg(picture) };
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      // Android takes the nearest 4:3 size at or below this. iOS knows only its own presets.
      pictureSize={Platform.OS === "ios" ? "1920x1080" : "1920x1440"}
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
