import type { Point } from "../geo";
import type { SiteInput, SitesQuery } from "../schemas/site";
import type { Page } from "./common";

/** `POST /staff/sites` creates one, or rewrites the one with that id. The pin is at the gate or ramp. */
export interface Site extends Point {
  id: string;
  name: string;
  address: string;
  rev: number;
}

export interface ListedSite extends Site {
  /** Its subscriptions that have not ended. */
  cars: number;
  /** Those of them that no partner has accepted. */
  carsWithoutPartner: number;
  /** Those whose partner has been asked, and has yet to answer. */
  carsAsked: number;
}

export interface SiteCalls {
  "GET /staff/sites": { query: SitesQuery; reply: Page<ListedSite> };
  "GET /staff/sites/{id}": { reply: Site };
  "POST /staff/sites": { body: SiteInput; reply: Site };
}
