import type { OneTapAccount } from "./auth/page";
import { authRoutes } from "./auth/routes";
import { bookingRoutes } from "./bookings/routes";
import { broadcastRoutes } from "./broadcast/routes";
import type { Context } from "./context";
import { countRoutes } from "./counts/routes";
import { customerRoutes } from "./customers/routes";
import { dayRoutes } from "./day/routes";
import { deletionRoutes } from "./deletion/routes";
import { dutyRoutes } from "./duty/routes";
import { exportRoutes } from "./exports/routes";
import { flagRoutes } from "./flags/routes";
import { historyRoutes } from "./history/routes";
import type { Route } from "./http/route";
import { jobRoutes } from "./jobs/routes";
import { memberRoutes } from "./members/routes";
import { messageRoutes } from "./messages/routes";
import { offerRoutes } from "./offers/routes";
import { packageRoutes } from "./packages/routes";
import { partnerRoutes } from "./partners/routes";
import { payRunRoutes } from "./payRuns/routes";
import { publicRoutes } from "./public/routes";
import { restoreRoutes } from "./restore/routes";
import { routeRoutes } from "./route/routes";
import { sheetRoutes } from "./sheets/routes";
import { staffNoticeRoutes } from "./staffNotices/routes";
import { subscriptionRoutes } from "./subscriptions/routes";
import { walletRoutes } from "./wallet/routes";

export const allRoutes = (
  ctx: Context,
  origins: () => [string, ...string[]],
  oneTapAccounts: OneTapAccount[] = [],
): Route[] => [
  ...publicRoutes,
  ...authRoutes(origins, oneTapAccounts),
  ...partnerRoutes,
  ...dutyRoutes(ctx),
  ...offerRoutes,
  ...jobRoutes,
  ...routeRoutes,
  ...walletRoutes,
  ...messageRoutes,
  ...packageRoutes,
  ...bookingRoutes,
  ...flagRoutes,
  ...staffNoticeRoutes,
  ...deletionRoutes,
  ...broadcastRoutes,
  ...countRoutes,
  ...exportRoutes,
  ...subscriptionRoutes,
  ...dayRoutes,
  ...historyRoutes,
  ...payRunRoutes,
  ...restoreRoutes,
  ...memberRoutes,
  ...sheetRoutes,
  ...customerRoutes,
];
