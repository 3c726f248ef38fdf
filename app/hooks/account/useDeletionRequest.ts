import { useAction } from "hooks/useAction";
import { useRead } from "hooks/useRead";
import { write } from "state/write";

export function useDeletionRequest() {
  const read = useRead("GET /deletion-requests");
  const send = useAction(() => write("POST /deletion-requests"));
  return { read, send, request: read.data?.items[0] ?? send.data };
}
