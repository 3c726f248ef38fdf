import { useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Whether some content is taller than its frame. Each reports its layout to its own handler. */
export function useOverflow() {
  const heights = useRef({ frame: Infinity, content: 0 });
  const [overflows, setOverflows] = useState(false);

  function measure(part: "frame" | "content", { nativeEvent }: LayoutChangeEvent) {
    heights.current[part] = nativeEvent.layout.height;
    setOverflows(heights.current.content > heights.current.frame);
  }

  return {
    overflows,
    onFrameLayout: (event: LayoutChangeEvent) => measure("frame", event),
    onContentLayout: (event: LayoutChangeEvent) => measure("content", event),
  };
}
