import type { Route } from "../http/route";

export const subscriptionRoutes: Route[] = [];
