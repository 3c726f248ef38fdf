import { expect, test } from "vitest";
import { codesOf, INPUTS } from "../testing/inputs";
import { statusSchema } from "./job";

const [{ id, at, fix }] = INPUTS.statusSchema.events;

test.each([
  [{ type: "arrive" }, {}],
  [{ type: "arrive", fix: null }, {}],
  [{ type: "arrive", fix: { ...fix, lat: 91 } }, { "events[0].fix.lat": "out_of_range" }],
  [{ type: "start", at: "1970-01-01T00:00:05Z", clockOffsetMs: 1.8e12 }, {}],
  [{ type: "start", fix }, { "events[0]": "unknown_field" }],
  [{ type: "tick", item: "Wash" }, { "events[0].done": "required" }],
  [{ type: "cancel", reason: " " }, { "events[0].reason": "required" }],
  [{ type: "note", text: "क".repeat(300) }, {}],
  [{ type: "note", text: "क".repeat(301) }, { "events[0].text": "too_long" }],
  [{ type: "photo" }, { "events[0].type": "not_a_choice" }],
])("an event is checked by its type (%#)", (event, codes) => {
  expect(codesOf(statusSchema, { assignmentId: id, events: [{ id, at, ...event }] })).toEqual(
    codes,
  );
});
