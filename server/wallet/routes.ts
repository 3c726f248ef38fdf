import {
  entriesQuery,
  payoutSchema,
  payoutsQuery,
  payoutStatusSchema,
  referenceSchema,
} from "core/schemas/payout";
import { pageQuery } from "core/schemas/queries";
import { route } from "../http/route";
import { correctReference, createPayout, movePayout } from "./payouts";
import { listEntries, listOwnPayouts, listPayouts, payoutForStaff, walletOf } from "./queries";

export const walletRoutes = [
  route({
    call: "GET /wallet",
    operationId: "readWallet",
    summary: "The balance and earnings, with the first pages of entries and payouts",
    access: "earner",
    handle: (ctx, { me }) => walletOf(ctx, me.id),
  }),
  route({
    call: "GET /wallet/entries",
    operationId: "listOwnWalletEntries",
    summary: "Wallet entries, newest first",
    access: "earner",
    query: entriesQuery,
    handle: (ctx, { me, query }) => listEntries(ctx, me.id, query.cursor),
  }),
  route({
    call: "GET /wallet/payouts",
    operationId: "listOwnPayouts",
    summary: "The caller's payouts, newest first",
    access: "earner",
    query: pageQuery,
    handle: (ctx, { me, query }) => listOwnPayouts(ctx, me.id, query.cursor),
  }),
  route({
    call: "GET /staff/payouts",
    operationId: "listPayouts",
    summary: "Payouts, newest first",
    access: "staff",
    query: payoutsQuery,
    handle: (ctx, { query }) => listPayouts(ctx, query),
  }),
  route({
    call: "GET /staff/payouts/{id}",
    operationId: "readPayout",
    summary: "One payout",
    access: "staff",
    handle: (ctx, { params }) => payoutForStaff(ctx, params.id),
  }),
  route({
    call: "POST /staff/payouts",
    operationId: "createPayout",
    summary: "Create a payout of up to the balance",
    access: "staff",
    body: payoutSchema,
    async handle(ctx, { body }) {
      await createPayout(ctx, body);
      return payoutForStaff(ctx, body.id);
    },
  }),
  route({
    call: "POST /staff/payouts/{id}/status",
    operationId: "movePayout",
    summary: "Move a payout on. A failed one goes back to the wallet.",
    access: "staff",
    body: payoutStatusSchema,
    async handle(ctx, { params, body }) {
      await movePayout(ctx, params.id, body);
      return payoutForStaff(ctx, params.id);
    },
  }),
  route({
    call: "POST /staff/payouts/{id}/reference",
    operationId: "correctPayoutReference",
    summary: "Correct a paid payout's reference",
    access: "staff",
    body: referenceSchema,
    async handle(ctx, { params, body }) {
      await correctReference(ctx, params.id, body);
      return payoutForStaff(ctx, params.id);
    },
  }),
  route({
    call: "GET /staff/partners/{id}/wallet-entries",
    operationId: "listWalletEntries",
    summary: "A partner's wallet entries, newest first",
    access: "staff",
    query: entriesQuery,
    handle: (ctx, { params, query }) => listEntries(ctx, params.id, query.cursor),
  }),
];
