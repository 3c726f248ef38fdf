import * as yup from "yup";
import type { InferType } from "yup";
import { PHOTO_KINDS, type Step, type StepEvent } from "../job/events";
import { PRESETS } from "../job/presets";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import { paise } from "./amounts";
import * as field from "./fields";
import { cursor, oneOf } from "./queries";
import { note } from "./reason";

export const pointFields = { lat: field.number(-90, 90), lng: field.number(-180, 180) };
export const stampFields = { at: field.instant(), clockOffsetMs: field.clockOffset() };
export const positionFields = { ...pointFields, accuracyM: field.number(0, 40_000_000) };

const fix = field
  .record({ ...positionFields, at: field.instant(), mocked: field.yesOrNo().optional() })
  .transform((value: unknown) => value ?? undefined)
  .optional();
export const noteSchema = field.record({ text: note });

const reasonFields = {
  preset: oneOf(PRESETS),
  reason: field
    .omittable(note)
    .test("needed", problem("required"), (text, { parent }) => Boolean(text ?? parent.preset)),
};
/** Why a job is cancelled or reported: a preset, the partner's own words, or both. */
export const jobReasonSchema = field.record(reasonFields);

const STEP_FIELDS = {
  arrive: { fix, lastFix: fix },
  start: {},
  complete: { fix, lastFix: fix },
  located: { fix },
  tick: { item: field.line(LIMITS.checklistItemChars), done: field.yesOrNo() },
  note: noteSchema.fields,
  cancel: reasonFields,
  report: { ...reasonFields, cannotDo: field.yesOrNo().optional() },
  mark_damage: { photoId: field.id(), damaged: field.yesOrNo() },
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
  phase: field.choice(PHOTO_KINDS),
  ...stampFields,
  fix,
});

/** What a phone knows of a job that a restored server may have lost. */
export const restoreSchema = field.record({
  bookingId: field.id(),
  acceptedAt: field.instant(),
  /** The phone knows that the assignment has ended, so the booking is not given back. */
  ended: field.yesOrNo().optional(),
  plate: field.omittable(field.plate()),
  carMake: field.omittable(field.line(LIMITS.nameChars)),
  carModel: field.omittable(field.line(LIMITS.nameChars)),
  packageName: field.line(LIMITS.nameChars),
  checklist: field.list(STEP_FIELDS.tick.item, 0, LIMITS.checklistItems),
  date: field.date(),
  slotStart: field.time(),
  slotEnd: field.time(),
  payoutAmountPaise: paise(LIMITS.jobPayoutPaise),
  address: field.omittable(field.paragraph(LIMITS.addressChars)),
  lat: pointFields.lat.optional(),
  lng: pointFields.lng.optional(),
});

export type RestoreInput = yup.InferType<typeof restoreSchema>;
export type PhotoHeader = yup.InferType<typeof photoHeaderSchema>;

export const jobsQuery = field.record({ cursor, since: field.omittable(field.instant()) });

export type JobsQuery = InferType<typeof jobsQuery>;
