import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { queryClient } from "api/queryClient";
import type { ReadName } from "core/api/calls";
import { useCallback } from "react";

export interface ReadOptions {
  enabled?: boolean;
  /** How often to read again while the screen is in front. */
  everyMs?: number;
  /** Keeps the last result on screen while a changed query loads, as a search needs. */
  keepLast?: boolean;
}

/** A screen reads only while it is in front, and again each time it comes back. */
export function useWhileInFront(name: ReadName, { enabled = true, keepLast }: ReadOptions) {
  const focused = useIsFocused();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [name] }, { cancelRefetch: false });
    }, [name]),
  );
  return { enabled: enabled && focused, placeholderData: keepLast ? keepPreviousData : undefined };
}
