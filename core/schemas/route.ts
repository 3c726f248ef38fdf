import { problem } from "../problem";
import * as field from "./fields";
import { pointFields } from "./job";

const coordinate = (name: "lat" | "lng", other: "lat" | "lng") =>
  field
    .numeric(pointFields[name])
    .optional()
    .test("pair", problem("required"), (value, { parent }) => {
      return value !== undefined || parent[other] === undefined;
    });

export const routeQuery = field.record({
  lat: coordinate("lat", "lng"),
  lng: coordinate("lng", "lat"),
  bookingId: field.omittable(field.id()),
});
