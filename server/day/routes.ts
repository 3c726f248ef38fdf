import type { Route } from "../http/route";

export const dayRoutes: Route[] = [];
