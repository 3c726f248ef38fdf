import { cityKey } from "core/city";

export const EVERYONE = "all";
export const cityAudience = (city: string) => `city:${cityKey(city)}`;
export const partnerAudience = (partnerId: string) => `partner:${partnerId}`;
