import * as field from "./fields";

export const offersQuery = field.record({ cursor: field.omittable(field.id()) });
