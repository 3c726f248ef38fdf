import { languageOf } from "../http/input";
import { route } from "../http/route";
import { eraseCustomer } from "./erase";
import { customerRecords, erasureOf } from "./records";

export const customerRoutes = [
  route({
    call: "GET /staff/customers/{id}",
    operationId: "readErasure",
    summary:
      "What erasing a subscription's or a booking's customer takes in, and what it waits for",
    access: "staff",
    handle: async (ctx, { params }) => erasureOf(ctx, await customerRecords(ctx, params.id)),
  }),
  route({
    call: "POST /staff/customers/{id}/erase",
    operationId: "eraseCustomer",
    summary: "Erase every subscription's and booking's details under this customer's phone number",
    access: "staff",
    async handle(ctx, { params, request }) {
      await eraseCustomer(ctx, params.id, languageOf(request));
      return erasureOf(ctx, await customerRecords(ctx, params.id));
    },
  }),
];
