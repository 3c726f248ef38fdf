import type { ProblemCode } from "../problem";

export const OAUTH_CLIENT_ID = "partner-app";
export const APP_SCHEME = "partnerworkforce";
export const APP_PATH = "/app/";
/** On every reply, in ms since 1970. It tells our replies from a Wi-Fi login page, and sets the phone's offset. */
export const SERVER_TIME_HEADER = "server-time";
/** On every reply. It differs between companies, and stays the same through a restore. */
export const SERVER_ID_HEADER = "server-id";
/**
 * On every reply. It changes when the server's data is restored from a backup. A request may carry
 * the one that its sender knows, and is then refused with 409 `restored` if that is out of date.
 */
export const GENERATION_HEADER = "server-generation";

/** Holds, as JSON, what is known of the photo in the request's body. */
export const PHOTO_HEADER = "Job-Photo";

/** Pass `next` back as `?cursor=`. It is null at the end. */
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** `message` and `fields` are sentences in the language of the request's Accept-Language. */
export interface ErrorBody {
  code: ProblemCode;
  message: string;
  fields?: Record<string, string>;
}

export interface Health {
  ok: boolean;
  time: string;
}

/** `GET /operator`, public: the server settings that the notices and blocking screens print. */
export interface Operator {
  name: string | null;
  contact: string | null;
  pingRetentionDays: number;
  /** How long job photos are kept. Null or left out, they stay with the booking. */
  photoRetentionDays?: number | null;
}

export interface PublicCalls {
  "GET /health": { reply: Health };
  "GET /operator": { reply: Operator };
  "GET /privacy": { reply: string };
  "GET /openapi.json": { reply: object };
}
