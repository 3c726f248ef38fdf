import * as yup from "yup";
import type { InferType } from "yup";
import { PHASES, type Step, type StepEvent } from "../job/events";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { cursor } from "./queries";
import { note } from "./reason";

export const pointFields = { lat: field.number(-90, 90), lng: field.number(-180, 180) };
export const stampFields = { at: field.instant(), clockOffsetMs: field.clockOffset() };
export const positionFields = { ...pointFields, accuracyM: field.number(0, 40_000_000) };

const fix = field
  .record({ ...positionFields, at: field.instant(), mocked: field.yesOrNo().optional() })
  .transform((value: unknown) => value ?? undefined)
  .optional();
export const noteSchema = field.record({ text: note });

const STEP_FIELDS = {
  arrive: { fix },
  start: {},
  complete: { fix },
  tick: { item: field.line(LIMITS.checklistItemChars), done: field.yesOrNo() },
  note: noteSchema.fields,
  cancel: { reason: note },
  report: { reason: note, cannotDo: field.yesOrNo().optional() },
  remove_photo: { photoId: field.id() },
} satisfies Record<Step["type"], object>;

const type = field.choice(Object.keys(STEP_FIELDS));

/** By event type. */
export const eventSchemas = new Map<unknown, yup.AnyObjectSchema>(
  Object.entries(STEP_FIELDS).map(([name, fields]) => [
    name,
    field.record({ id: field.id(), type: field.choice([name]), ...stampFields, ...fields }),
  ]),
);

const unknownEvent = field.looseRecord({ type });
const event = yup.lazy(
  (raw: { type?: unknown } | null) => eventSchemas.get(raw?.type) ?? unknownEvent,
) as yup.Lazy<StepEvent>;

export const statusSchema = field.record({
  assignmentId: field.id(),
  sentAt: field.instant().optional(),
  events: field.list(event, 1, LIMITS.eventsPerRequest),
});

/** The `Job-Photo` header of `POST /bookings/{id}/photos` */
export const photoHeaderSchema = field.record({
  id: field.id(),
  assignmentId: field.id(),
  phase: field.choice(PHASES),
  ...stampFields,
  fix,
});

export type StatusInput = yup.InferType<typeof statusSchema>;
export type PhotoHeader = yup.InferType<typeof photoHeaderSchema>;

export const jobsQuery = field.record({ cursor, since: field.omittable(field.instant()) });

export type JobsQuery = InferType<typeof jobsQuery>;
