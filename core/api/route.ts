import type { InferType } from "yup";
import type { Point } from "../geo";
import type { routeQuery } from "../schemas/route";
import type { Instant } from "../time";

export interface RouteStop extends Point {
  bookingId: string;
  assignmentId: string;
  /** In a straight line from the stop before, or from `from`. Null with neither. */
  distanceKm: number | null;
  travelMinutes: number | null;
  eta: Instant;
  /** Whether the estimate falls after the slot's end. */
  late: boolean;
}

/** `GET /route?lat=&lng=&bookingId=`: today's unfinished jobs in the best order. */
export interface Route {
  /** The position in the query, or else the last ping. */
  from: Point | null;
  stops: RouteStop[];
  line: Point[];
  /** Straight from `from` to the job named by `bookingId`, whatever its date or place in the order. */
  direct: { distanceKm: number; travelMinutes: number } | null;
}

export interface RouteCalls {
  "GET /route": { query: InferType<typeof routeQuery>; reply: Route };
}
