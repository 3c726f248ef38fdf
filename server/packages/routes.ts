import { packageSchema } from "core/schemas/package";
import { pageQuery } from "core/schemas/queries";
import { mapPage, pageOf } from "../db/paging";
import { route } from "../http/route";
import { packageView, savePackage } from "./packages";

export const packageRoutes = [
  route({
    call: "GET /staff/packages",
    operationId: "listPackages",
    summary: "Packages, oldest first, retired ones included",
    access: "staff",
    query: pageQuery,
    async handle(ctx, { query }) {
      const order = { by: ["createdAt", "id"], direction: "asc" as const };
      const page = await pageOf(ctx.db.selectFrom("packages").selectAll(), order, query.cursor);
      return mapPage(page, packageView);
    },
  }),
  route({
    call: "POST /staff/packages",
    operationId: "savePackage",
    summary:
      "Create a package, or rewrite the one with this id. Existing bookings keep their copy.",
    access: "staff",
    body: packageSchema,
    handle: (ctx, { body }) => savePackage(ctx, body),
  }),
];
