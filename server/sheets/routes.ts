import type { Route } from "../http/route";

export const sheetRoutes: Route[] = [];
