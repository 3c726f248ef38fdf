import type { Page } from "core/api/common";
import type { DeletionRequest } from "core/api/partner";
import { useAction, useRead, write } from "hooks/server";

const PATH = "/deletion-requests";

export function useDeletionRequest() {
  const read = useRead<Page<DeletionRequest>>(PATH);
  const send = useAction(() => write<DeletionRequest>(PATH));
  return { read, send, request: read.data?.items[0] ?? send.data };
}
