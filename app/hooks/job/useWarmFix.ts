import { useIsFocused } from "@react-navigation/native";
import { watchFixes } from "device/location";
import { useOutbox } from "hooks/useOutbox";
import { useEffect } from "react";
import { useLocationPermission } from "state/locationPermission";
import { keepFix } from "state/position";

/** Keeps a fix ready while a job's screen is in front, but only on duty or in an active job. */
export function useWarmFix(): void {
  const tracking = useOutbox((state) => state.tracking !== null);
  const granted = useLocationPermission((location) => location.permission === "granted");
  const wanted = useIsFocused() && tracking && granted;
  useEffect(() => (wanted ? watchFixes(keepFix) : undefined), [wanted]);
}
