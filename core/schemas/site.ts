import type { InferType } from "yup";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { pointFields } from "./job";
import { cursor, search } from "./queries";
import { address, revision, typedPin } from "./subscription";

export const siteName = field.line(LIMITS.nameChars);

const details = { id: field.id(), name: siteName, address };

export const siteSchema = field.record({
  ...details,
  ...pointFields,
  seenRev: revision.optional(),
});
export type SiteInput = InferType<typeof siteSchema>;

export const siteForm = field.record({ ...details, pin: typedPin });

export const sitesQuery = field.record({ cursor, search });
export type SitesQuery = InferType<typeof sitesQuery>;
