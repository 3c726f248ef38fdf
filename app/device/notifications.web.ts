import type * as Native from "./notifications";

// In a browser the banner is the only alert.

export const askToNotify: typeof Native.askToNotify = async () => {};

export const notify: typeof Native.notify = async () => {};

export const clearNotifications: typeof Native.clearNotifications = async () => {};
