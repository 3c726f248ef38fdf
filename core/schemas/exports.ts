import { problem } from "../problem";
import { readDate } from "../typed/date";
import * as field from "./fields";
import { oneOf } from "./queries";

const sheetFormat = oneOf(["xlsx", "csv"]);

export const sheetQuery = field.record({ format: sheetFormat });

const from = field.omittable(field.date());
const to = from.test(
  "order",
  problem("dates_reversed"),
  (last, { parent }) => !last || !parent.from || parent.from <= last,
);

/** Both dates are included. One that is left out sets no bound. */
export const exportQuery = field.record({ from, to, format: sheetFormat });

export const exportForm = field.record({
  from: field.typed(from, readDate),
  to: field.typed(to, readDate),
  format: sheetFormat,
});
