import type * as Native from "./network";

export const onNetworkChange: typeof Native.onNetworkChange = (listener) => {
  const listening = new AbortController();
  for (const event of ["online", "offline"]) {
    window.addEventListener(event, () => listener(), { signal: listening.signal });
  }
  return () => listening.abort();
};
