import { useFocusEffect } from "@react-navigation/native";
import { useOutbox } from "hooks/useOutbox";
import { useCallback } from "react";
import { useLocationPermission } from "state/locationPermission";
import { watchPosition } from "state/position";

/** Keeps a fix ready while a job's screen is in front, but only on duty or in an active job. */
export function useWarmFix(): void {
  const tracking = useOutbox((state) => state.tracking !== null);
  const granted = useLocationPermission((location) => location.permission === "granted");
  const wanted = tracking && granted;
  useFocusEffect(useCallback(() => (wanted ? watchPosition() : undefined), [wanted]));
}
