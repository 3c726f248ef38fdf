import {
  pastDaysQuery,
  pauseSchema,
  proposalSchema,
  resumeSchema,
  stopSchema,
  subscriptionEditSchema,
  subscriptionSchema,
  subscriptionsQuery,
} from "core/schemas/subscription";
import { route } from "../http/route";
import { regularCarRoutes } from "../regularCars/routes";
import { siteRoutes } from "../sites/routes";
import {
  editSubscription,
  pauseSubscription,
  resumeSubscription,
  stopSubscription,
} from "./change";
import { createSubscription } from "./create";
import { pastDays } from "./days";
import { regularCarsOf } from "./fit";
import { proposeCars } from "./propose";
import { listSubscriptions, subscriptionDetail } from "./queries";

export const subscriptionRoutes = [
  ...siteRoutes,
  ...regularCarRoutes,
  route({
    call: "GET /staff/subscriptions",
    operationId: "listSubscriptions",
    summary: "Subscriptions, by plate, or by last date where they are ending or ended",
    access: "staff",
    query: subscriptionsQuery,
    handle: (ctx, { query }) => listSubscriptions(ctx, query),
  }),
  route({
    call: "GET /staff/subscriptions/{id}",
    operationId: "readSubscription",
    summary: "One subscription, with its coming dates",
    access: "staff",
    handle: (ctx, { params }) => subscriptionDetail(ctx, params.id),
  }),
  route({
    call: "GET /staff/subscriptions/{id}/days",
    operationId: "listPastDays",
    summary: "A subscription's past days with their photos, newest first",
    access: "staff",
    query: pastDaysQuery,
    handle: (ctx, { params, query }) => pastDays(ctx, params.id, query.cursor),
  }),
  route({
    call: "POST /staff/subscriptions",
    operationId: "createSubscription",
    summary: "Create a subscription, and its bookings for today and the next two days",
    access: "staff",
    body: subscriptionSchema,
    async handle(ctx, { me, body }) {
      await createSubscription(ctx, body, me.id);
      return subscriptionDetail(ctx, body.id);
    },
  }),
  route({
    call: "PATCH /staff/subscriptions/{id}",
    operationId: "editSubscription",
    summary: "Change a subscription and its dates not yet begun. Null clears a field.",
    access: "staff",
    body: subscriptionEditSchema,
    async handle(ctx, { params, body }) {
      await editSubscription(ctx, params.id, body);
      return subscriptionDetail(ctx, params.id);
    },
  }),
  route({
    call: "POST /staff/subscriptions/{id}/pause",
    operationId: "pauseSubscription",
    summary: "Pause a subscription between two dates, both included",
    access: "staff",
    body: pauseSchema,
    async handle(ctx, { params, body }) {
      await pauseSubscription(ctx, params.id, body);
      return subscriptionDetail(ctx, params.id);
    },
  }),
  route({
    call: "POST /staff/subscriptions/{id}/resume",
    operationId: "resumeSubscription",
    summary: "End a subscription's pauses, or one of them, and make their dates again",
    access: "staff",
    body: resumeSchema,
    async handle(ctx, { params, body }) {
      await resumeSubscription(ctx, params.id, body);
      return subscriptionDetail(ctx, params.id);
    },
  }),
  route({
    call: "POST /staff/subscriptions/{id}/stop",
    operationId: "stopSubscription",
    summary: "Stop a subscription after a last date",
    access: "staff",
    body: stopSchema,
    async handle(ctx, { params, body }) {
      await stopSubscription(ctx, params.id, body);
      return subscriptionDetail(ctx, params.id);
    },
  }),
  route({
    call: "POST /staff/subscriptions/propose",
    operationId: "proposeCars",
    summary: "Ask a partner to be the regular partner of these cars",
    access: "staff",
    body: proposalSchema,
    async handle(ctx, { body }) {
      await proposeCars(ctx, body);
      const cars = body.partnerId ? await regularCarsOf(ctx, body.partnerId) : [];
      const misfits = cars.filter(({ id, slot }) => !slot && body.subscriptionIds.includes(id));
      return { doNotFit: misfits.length };
    },
  }),
];
