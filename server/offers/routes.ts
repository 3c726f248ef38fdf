import { acceptSchema, offersQuery } from "core/schemas/offer";
import { route } from "../http/route";
import { jobView } from "../jobs/views";
import { acceptOffer, acceptOffers } from "./accept";
import { listOffers } from "./search";

export const offerRoutes = [
  route({
    call: "GET /offers",
    operationId: "listOffers",
    summary: "Open bookings within the radius, nearest first. Empty off duty.",
    access: "partner",
    query: offersQuery,
    handle: (ctx, { me, query }) => listOffers(ctx, me, query.cursor),
  }),
  route({
    call: "POST /bookings/{id}/accept",
    operationId: "acceptOffer",
    summary: "Claim an offer. The winner's repeat succeeds.",
    access: "partner",
    handle: async (ctx, { me, params }) => jobView(await acceptOffer(ctx, me.id, params.id)),
  }),
  route({
    call: "POST /offers/accept",
    operationId: "acceptOffers",
    summary: "Claim several offers, each by itself. The winner's repeat succeeds.",
    access: "partner",
    body: acceptSchema,
    async handle(ctx, { me, body }) {
      const { jobs, refused } = await acceptOffers(ctx, me.id, body);
      return { jobs: jobs.map(jobView), refused };
    },
  }),
];
