import { siteSchema, sitesQuery } from "core/schemas/site";
import { inTransaction } from "../context";
import { route } from "../http/route";
import { tellPartners } from "../subscriptions/news";
import { listSites, readSite } from "./queries";
import { saveSite } from "./save";

export const siteRoutes = [
  route({
    call: "GET /staff/sites",
    operationId: "listSites",
    summary: "Sites by name, with their numbers of cars",
    access: "staff",
    query: sitesQuery,
    handle: (ctx, { query }) => listSites(ctx, query),
  }),
  route({
    call: "GET /staff/sites/{id}",
    operationId: "readSite",
    summary: "One site",
    access: "staff",
    handle: (ctx, { params }) => readSite(ctx, params.id),
  }),
  route({
    call: "POST /staff/sites",
    operationId: "saveSite",
    summary: "Create a site, or rewrite the one with this id. Its cars' coming dates follow.",
    access: "staff",
    body: siteSchema,
    handle: (ctx, { body }) =>
      inTransaction(ctx, async (tx) => {
        await tellPartners(tx, await saveSite(tx, body));
        return readSite(tx, body.id);
      }),
  }),
];
