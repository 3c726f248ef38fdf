import type { Health } from "core/api/common";
import { instantNow } from "../context";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { privacyPage } from "./privacy";

export const publicRoutes = [
  route({
    call: "GET /health",
    operationId: "readHealth",
    summary: "Whether the database answers, and the disk and the photo folder can take more",
    access: "public",
    async handle(ctx): Promise<Health> {
      await ctx.db.selectFrom("format").selectAll().execute();
      await ctx.photos.check();
      return { ok: true, time: instantNow(ctx) };
    },
  }),
  route({
    call: "GET /operator",
    operationId: "readOperator",
    summary: "The settings that the notices print",
    access: "public",
    handle: (ctx) => ctx.operator,
  }),
  route({
    call: "GET /privacy",
    operationId: "readPrivacyPage",
    summary: "Both notices, and the way to request deletion. `?lang=` chooses the language.",
    access: "public",
    gives: "page",
    handle(ctx, { request, reply }) {
      const { lang } = request.query as Record<string, unknown>;
      return privacyPage(reply, ctx.operator, languageOf(request, lang));
    },
  }),
];
