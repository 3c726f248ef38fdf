import type { Migration } from "../migration";
import { dropMarksFromSearchText } from "../search";

export const accounts: Migration = () => [dropMarksFromSearchText("partners")];
