import {
  applicationSchema,
  partnerEditSchema,
  partnersQuery,
  partnerStatusSchema,
  profileSchema,
} from "core/schemas/partner";
import { balancesQuery } from "core/schemas/payout";
import { pageQuery, photoQuery } from "core/schemas/queries";
import { isActiveStaff } from "../http/access";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { photoReply } from "../photos/send";
import { refusal } from "../refusal";
import { listCities } from "./cities";
import { editPartner } from "./details";
import { listPartnerJobs } from "./jobs";
import { apply, editProfile, replaceIdPhoto } from "./profile";
import { idPhotoFileOf, listBalances, listPartners, partnerForStaff } from "./queries";
import { setPartnerStatus } from "./status";
import { partnerView } from "./view";

export const partnerRoutes = [
  route({
    call: "GET /me",
    operationId: "readAccount",
    summary: "The caller's account",
    access: "account",
    handle: (ctx, { me }) => partnerView(me, ctx.now()),
  }),
  route({
    call: "PATCH /me",
    operationId: "editAccount",
    summary: "Change the radius or the push token",
    access: "unblocked",
    body: profileSchema,
    handle: async (ctx, { me, body }) =>
      partnerView(await editProfile(ctx, me.id, body), ctx.now()),
  }),
  route({
    call: "PUT /me/id-photo",
    operationId: "replaceIdPhoto",
    summary: "Give or replace the ID photo, until a decision is made",
    access: "applicant",
    takes: "image",
    handle: async (ctx, { me, bytes }) =>
      partnerView(await replaceIdPhoto(ctx, me, bytes), ctx.now()),
  }),
  route({
    call: "POST /application",
    operationId: "sendApplication",
    summary: "Send or edit the application, after the ID photo. Its phone becomes the sign-in.",
    access: "applicant",
    body: applicationSchema,
    handle: async (ctx, { me, body, request }) =>
      partnerView(await apply(ctx, me.id, body, languageOf(request)), ctx.now()),
  }),
  route({
    call: "GET /partners/{id}/id-photo",
    operationId: "readIdPhoto",
    summary: "An ID photo, for its owner and for staff",
    access: "unblocked",
    gives: "image",
    query: photoQuery,
    async handle(ctx, { me, params, query, reply }) {
      if (params.id !== me.id && !isActiveStaff(me)) throw refusal(404, "not_found");
      return photoReply(reply, ctx.photos, await idPhotoFileOf(ctx, params.id), query.size);
    },
  }),
  route({
    call: "GET /staff/partners",
    operationId: "listPartners",
    summary: "Partners, newest first",
    access: "staff",
    query: partnersQuery,
    handle: (ctx, { query }) => listPartners(ctx, query),
  }),
  route({
    call: "GET /staff/partners/{id}",
    operationId: "readPartner",
    summary: "One partner, with their balance",
    access: "staff",
    handle: (ctx, { params }) => partnerForStaff(ctx, params.id),
  }),
  route({
    call: "POST /staff/partners/{id}/status",
    operationId: "setPartnerStatus",
    summary: "Approve, reinstate, reject, suspend, or send an application back",
    access: "staff",
    body: partnerStatusSchema,
    async handle(ctx, { params, body }) {
      await setPartnerStatus(ctx, params.id, body);
      return partnerForStaff(ctx, params.id);
    },
  }),
  route({
    call: "PATCH /staff/partners/{id}",
    operationId: "editPartner",
    summary: "Correct a name, number or city, or set where payouts go",
    access: "staff",
    body: partnerEditSchema,
    async handle(ctx, { params, body }) {
      await editPartner(ctx, params.id, body);
      return partnerForStaff(ctx, params.id);
    },
  }),
  route({
    call: "GET /staff/partners/{id}/jobs",
    operationId: "listPartnerJobs",
    summary: "A partner's jobs: unfinished ones, and then the most recently closed",
    access: "staff",
    query: pageQuery,
    handle: (ctx, { params, query }) => listPartnerJobs(ctx, params.id, query.cursor),
  }),
  route({
    call: "GET /staff/balances",
    operationId: "listBalances",
    summary: "Partners who work or are owed money, the largest balance first",
    access: "staff",
    query: balancesQuery,
    handle: (ctx, { query }) => listBalances(ctx, query),
  }),
  route({
    call: "GET /cities",
    operationId: "listCities",
    summary: "The cities that the company works in",
    access: "unblocked",
    handle: async (ctx) => ({ items: (await listCities(ctx)).map(({ name }) => ({ name })) }),
  }),
  route({
    call: "GET /staff/cities",
    operationId: "countCities",
    summary: "The company's cities, with how many approved partners each has",
    access: "staff",
    handle: async (ctx) => ({ items: await listCities(ctx) }),
  }),
];
