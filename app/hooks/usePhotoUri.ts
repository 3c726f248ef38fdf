import { useQuery } from "@tanstack/react-query";
import { fromByteArray } from "base64-js";
import { MINUTE_MS } from "core/time";
import { call, signedIn } from "state/session";

export interface PhotoSource {
  id: string;
  fileUrl: string;
}

/** The phone's own copy if it has one, or else the server's, which needs the token. */
export function usePhotoUri({ id, fileUrl }: PhotoSource, thumb: boolean) {
  return useQuery({
    queryKey: ["photo", id, thumb],
    async queryFn() {
      const path = thumb ? `${fileUrl}${fileUrl.includes("?") ? "&" : "?"}size=thumb` : fileUrl;
      const bytes =
        (await signedIn().outbox?.photoBytes(id)) ??
        (await call<Uint8Array>({ method: "GET", path, wantsBytes: true, timeoutMs: MINUTE_MS }));
      return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });
}
