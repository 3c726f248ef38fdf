import { route } from "../http/route";
import { confirmChecked, uncheckedRestore } from "./generations";

export const restoreRoutes = [
  route({
    call: "GET /staff/restore",
    operationId: "readRestore",
    summary: "The restore from a backup that staff have yet to check, if there is one",
    access: "staff",
    handle: async (ctx) => ({ unchecked: await uncheckedRestore(ctx) }),
  }),
  route({
    call: "POST /staff/restore/checked",
    operationId: "confirmRestore",
    summary: "Confirm that the records were checked after a restore, so that payouts can go on",
    access: "staff",
    async handle(ctx) {
      await confirmChecked(ctx);
      return { unchecked: null };
    },
  }),
];
