import type * as Native from "./serverAddress";

export const SERVER_URL: typeof Native.SERVER_URL = window.location.origin;
