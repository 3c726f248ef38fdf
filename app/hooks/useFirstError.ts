import { announce } from "device/announce";
import { createContext, useEffect, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";

/** The errors that a form is showing, each under the view that holds its words. */
export const ShownErrors = createContext<Map<View, string> | null>(null);

/** Enough to see a tall field and its label over the error. */
const ROOM_ABOVE = 240;

const boxOf = (view: Pick<View, "measureInWindow">) =>
  new Promise<{ top: number; height: number }>((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, height })),
  );

async function showFirst(errors: Map<View, string>, page: ScrollView, fields: View) {
  const frame = page.getNativeScrollRef();
  const boxes = await Promise.all(
    [...errors].map(async ([view, words]) => ({ ...(await boxOf(view)), words })),
  );
  const [first] = boxes.sort((a, b) => a.top - b.top);
  if (!first || !frame) return;
  announce(first.words);
  const [room, content] = await Promise.all([boxOf(frame), boxOf(fields)]);
  const bottom = first.top + first.height + 4 - content.top;
  page.scrollTo({ y: Math.max(0, bottom - Math.min(room.height, ROOM_ABOVE)), animated: false });
}

/** Scrolls to a form's first error, and says it, each time that the form is refused. */
export function useFirstError(refusals: number) {
  const [errors] = useState(() => new Map<View, string>());
  const page = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  useEffect(() => {
    if (refusals && page.current && fields.current)
      void showFirst(errors, page.current, fields.current);
  }, [refusals, errors]);
  return { errors, page, fields };
}
