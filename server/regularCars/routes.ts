import { pageQuery } from "core/schemas/queries";
import { answerSchema, dayOffSchema } from "core/schemas/regularCar";
import { route } from "../http/route";
import { answerRegularCars } from "./answer";
import { daysOffOf, setDayOff } from "./daysOff";
import { listRegularCars } from "./queries";

export const regularCarRoutes = [
  route({
    call: "GET /regular-cars",
    operationId: "listRegularCars",
    summary: "The cars that are proposed to you, and those that you have accepted",
    access: "partner",
    query: pageQuery,
    handle: (ctx, { me }) => listRegularCars(ctx, me),
  }),
  route({
    call: "POST /regular-cars",
    operationId: "answerRegularCars",
    summary: "Accept proposed cars, or with false decline them or give up accepted ones",
    access: "partner",
    body: answerSchema,
    async handle(ctx, { me, body }) {
      await answerRegularCars(ctx, me.id, body);
      return listRegularCars(ctx, me);
    },
  }),
  route({
    call: "GET /days-off",
    operationId: "listDaysOff",
    summary: "Your days off, from today on",
    access: "partner",
    handle: async (ctx, { me }) => ({ dates: await daysOffOf(ctx, me.id) }),
  }),
  route({
    call: "POST /days-off",
    operationId: "setDayOff",
    summary:
      "Take a day off, which reopens its jobs not yet begun, or with false work it after all",
    access: "partner",
    body: dayOffSchema,
    async handle(ctx, { me, body }) {
      await setDayOff(ctx, me.id, body);
      return { dates: await daysOffOf(ctx, me.id) };
    },
  }),
];
