import type { Package } from "core/api/booking";
import { packageSchema } from "core/schemas/booking";
import { pageQuery } from "core/schemas/queries";
import { instantNow } from "../context";
import { mapPage, pageOf } from "../db/paging";
import { route } from "../http/route";

export const packageRoutes = [
  route({
    call: "GET /staff/packages",
    operationId: "listPackages",
    summary: "Packages, oldest first",
    access: "staff",
    query: pageQuery,
    async handle(ctx, { query }) {
      const order = { by: ["createdAt", "id"], direction: "asc" as const };
      const page = await pageOf(ctx.db.selectFrom("packages").selectAll(), order, query.cursor);
      return mapPage(page, ({ id, name, checklist }): Package => ({
        id,
        name,
        checklist: JSON.parse(checklist),
      }));
    },
  }),
  route({
    call: "POST /staff/packages",
    operationId: "savePackage",
    summary:
      "Create a package, or rewrite the one with this id. Existing bookings keep their copy.",
    access: "staff",
    body: packageSchema,
    async handle(ctx, { body }): Promise<Package> {
      const content = { name: body.name, checklist: JSON.stringify(body.checklist) };
      await ctx.db
        .insertInto("packages")
        .values({ id: body.id, ...content, createdAt: instantNow(ctx) })
        .onConflict((existing) => existing.column("id").doUpdateSet(content))
        .execute();
      return body;
    },
  }),
];
