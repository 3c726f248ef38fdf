import { api } from "core/api/request";
import { type Contents, withMeta } from "./contents";
import type { Errand } from "./serialSender";

/** More than the pages of messages that the phone keeps. */
const READ_IDS_KEPT = 100;

export function withRead(contents: Contents, id: string): Contents {
  const { readMessageIds, unsentReads } = contents.meta;
  if (unsentReads.includes(id)) return contents;
  return withMeta(contents, {
    readMessageIds: [...new Set([...readMessageIds, id])].slice(-READ_IDS_KEPT),
    unsentReads: [...unsentReads, id],
  });
}

export function nextReadErrand({ meta }: Contents): Errand | null {
  const [id] = meta.unsentReads;
  if (!id) return null;
  return {
    call: api("POST /messages/{id}/read", { params: { id } }),
    done: (contents) =>
      withMeta(contents, {
        unsentReads: contents.meta.unsentReads.filter((other) => other !== id),
      }),
  };
}
