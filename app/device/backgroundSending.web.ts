import type * as Native from "./backgroundSending";

// A browser sends only while the page is open.

export const onBackgroundTurn: typeof Native.onBackgroundTurn = () => {};

export const setBackgroundSending: typeof Native.setBackgroundSending = async () => {};
