import type { Route } from "../http/route";

export const restoreRoutes: Route[] = [];
