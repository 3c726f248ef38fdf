import { useQuery } from "@tanstack/react-query";
import { queryClient } from "api/queryClient";
import { MINUTE_MS } from "core/time";
import { jpegUri, releaseJpegUri } from "device/jpegUri";
import pLimit from "p-limit";
import { call, signedIn } from "state/session";

export interface PhotoSource {
  id: string;
  fileUrl: string;
}

// A visit has a hundred thumbnails. Asked for at once, they hold up other calls and all drawing.
const fewAtOnce = pLimit(4);

queryClient.getQueryCache().subscribe(({ type, query: { queryKey, state } }) => {
  if (type === "removed" && queryKey[0] === "photo" && state.data) releaseJpegUri(state.data);
});

/** The phone's own copy if it has one, or else the server's, which needs the token. */
export function usePhotoUri({ id, fileUrl }: PhotoSource, thumb: boolean) {
  return useQuery({
    queryKey: ["photo", id, thumb],
    async queryFn({ queryKey }) {
      // A photo never changes, so it is not read again when the signal returns.
      const known = queryClient.getQueryData<string>(queryKey);
      if (known) return known;
      const path = thumb ? `${fileUrl}${fileUrl.includes("?") ? "&" : "?"}size=thumb` : fileUrl;
      const download = () =>
        call<Uint8Array>({ method: "GET", path, wantsBytes: true, timeoutMs: MINUTE_MS });
      const bytes =
        (await signedIn().outbox?.photoBytes(id)) ??
        (await (thumb ? fewAtOnce(download) : download()));
      return jpegUri(bytes);
    },
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });
}
