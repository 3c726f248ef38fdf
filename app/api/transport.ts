import axios from "axios";
import { SERVER_URL } from "device/serverAddress";
import { currentLanguage } from "i18n";
import type { Reply, Transport } from "outbox/types";

/** Calls made with this token, and no other, for as long as the transport lives. */
export function createTransport(token: string | null): Transport {
  const http = axios.create({
    baseURL: SERVER_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // A photo's path can come from the web address, and must never take the token elsewhere.
    allowAbsoluteUrls: false,
    validateStatus: null,
  });
  return async ({ method, path, body, headers, wantsBytes, timeoutMs }) => {
    const isImage = body instanceof Uint8Array;
    const reply = await http
      .request<unknown>({
        method,
        url: path,
        // axios sends a view's whole buffer, which may hold more than the photo.
        data: isImage ? body.slice().buffer : body,
        headers: {
          "Accept-Language": currentLanguage(),
          ...(isImage && { "Content-Type": "image/jpeg" }),
          ...headers,
        },
        responseType: wantsBytes ? "arraybuffer" : "json",
        timeout: timeoutMs,
      })
      .catch(() => null);
    if (!reply) return null;
    const replyHeaders = { ...reply.headers } as Reply["headers"];
    const data = wantsBytes ? unpack(reply.data as ArrayBuffer, replyHeaders) : reply.data;
    return { status: reply.status, headers: replyHeaders, body: data };
  };
}

/** A call for an image is still refused in JSON. */
function unpack(data: ArrayBuffer, headers: Reply["headers"]): unknown {
  const bytes = new Uint8Array(data);
  const isJson = headers["content-type"]?.startsWith("application/json");
  return isJson ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}
