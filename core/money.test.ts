import fc from "fast-check";
import { expect, test } from "vitest";
import { formatRupees } from "./money";
import { holds } from "./testing/property";

test.each([
  [0, "₹0.00"],
  [5, "₹0.05"],
  [999_99, "₹999.99"],
  [123456_00, "₹1,23,456.00"],
  [-1250_50, "−₹1,250.50"],
])("%i paise show as %s", (paise, shown) => expect(formatRupees(paise)).toBe(shown));

test("any amount is grouped as Unicode's data for India has it", () => {
  const india = new Intl.NumberFormat("en-IN", { style: "currency", currency: "INR" });
  holds(fc.property(fc.nat(), (paise) => formatRupees(paise) === india.format(paise / 100)));
});
