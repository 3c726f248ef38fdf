import type { Route } from "../http/route";

export const payRunRoutes: Route[] = [];
