import fc from "fast-check";
import { expect, test } from "vitest";
import { holds } from "../testing/property";
import { readPin } from "./pin";

const MAPS = "https://www.google.com/maps";

test.each([
  ...["12.975, 77.6", " 12.975 77.6 ", "(12.975,77.6)", "12.975;77.6", "१२.९७५, ७७.६"],
  ...["12.975° N, 77.6° E", "12.975N 77.6E", "12.975°, 77.6°", "Lat: 12.975, Long: 77.6"],
  `12°58'30.0"N 77°36'00.0"E`,
  "12°58’30”N 77°36’E",
  "geo:12.975,77.6?z=17",
  "geo:0.0,0.0?q=12.975,77.6(Gate)",
  `${MAPS}/@12.975,77.6,17z`,
  `${MAPS}/place/Gate/@12.9,77.5,17z/data=!3m1!4b1!8m2!3d12.975!4d77.6`,
  `${MAPS}/place/Gate/@12.9,77.5,17z/data=!1m7!8m2!3d12.8!4d77.4!3m5!8m2!3d12.975!4d77.6`,
  `${MAPS}/search/?api=1&query=12.975%2C77.6`,
  `${MAPS}/search/12.975,+77.6`,
  `${MAPS}/dir/?api=1&origin=12.1,77.1&destination=12.975,77.6`,
  `${MAPS}/dir/12.1,77.1/12.975,77.6/@12.5,77.3,11z`,
  `${MAPS}/dir/Home/Gate/@12.5,77.3,11z/data=!4m13!4m12!1m5!1m1!1s0x1:0x2!2m2!1d77.1!2d12.1!1m5!1m1!1s0x3:0x4!2m2!1d77.6!2d12.975`,
  `${MAPS}/dir/Home/12.975,77.6/@12.5,77.3,11z/data=!4m8!4m7!1m5!1m1!1s0x1:0x2!2m2!1d77.1!2d12.1!1m0`,
  `${MAPS}/@12.975,77.6,350m/data=!3m1!1e3`,
  `${MAPS}/place/12%C2%B058'30.0%22N+77%C2%B036'00.0%22E`,
  "Flat 12, gate 2 at 12.975, 77.600 (₹18.50, 6.30 am)",
  `The gate: 12°58'30"N 77°36'E, on the left`,
  "https://www.openstreetmap.org/#map=18/12.975/77.600",
  "My location: https://maps.google.com/?q=12.975,77.6",
  "https://maps.apple.com/?ll=12.975,77.6&q=Gate",
  "https://www.openstreetmap.org/?mlat=12.975&mlon=77.6#map=17/12.9/77.5",
])("%s is the place meant", (typed) => {
  expect(readPin(typed)).toEqual({ lat: expect.closeTo(12.975, 6), lng: expect.closeTo(77.6, 6) });
});

test.each([
  ["https://maps.app.goo.gl/sample", "link_without_pin"],
  ["Sample Towers https://maps.app.goo.gl/sample", "link_without_pin"],
  [`${MAPS}/dir/12.1,77.1/Sample+Towers/@12.5,77.3,11z`, "link_without_pin"],
  [
    `${MAPS}/dir/Home/Gate/data=!4m8!4m7!1m5!1m1!1s0x1:0x2!2m2!1d77.1!2d12.1!1m0`,
    "link_without_pin",
  ],
  [`${MAPS}/place/Sample+Towers/@12.954,77.431,10z`, "wide_view"],
  [`${MAPS}/@12.954,77.431,45000m/data=!3m1!1e3`, "wide_view"],
  ["https://maps.google.com/?ll=12.954,77.431&z=11", "wide_view"],
  ["From 12.954, 77.431 to 12.975, 77.601", "several_pins"],
  ["XHCV+JR Bengaluru, Karnataka", "short_plus_code"],
  ["77.6, 12.975", "pin_swapped"],
  ["12, Main Road", "not_a_pin"],
  ["12.975", "not_a_pin"],
  ["95.1, 77.6", "not_a_pin"],
  ["12.9, 181.1", "not_a_pin"],
  ["0.0, 0.0", "not_a_pin"],
  [`12°75'N 77°36'E`, "not_a_pin"],
])("%s is refused as %s", (typed, code) => expect(readPin(typed)).toEqual({ code }));

test.each([
  "7J4VXHCV+JR",
  "Gate: 7j4vxhcv+jr.",
  "https://plus.codes/7J4VXHCV+JR",
  `${MAPS}/place/7J4VXHCV%2BJR/@12.954,77.431,10z`,
  `${MAPS}/dir//Sample+Towers/@12.9,77.5,12z/data=!4m8!4m7!1m0!1m5!1m1!1s0x1:0x2!2m2!1d77.5946!2d12.9716`,
])("%s is the gate", (typed) => expect(readPin(typed)).toEqual({ lat: 12.9716, lng: 77.5946 }));

test("south and west are negative", () => {
  expect(readPin("33.5°S 70.5°W")).toEqual({ lat: -33.5, lng: -70.5 });
  expect(readPin("-33.5, -70.5")).toEqual({ lat: -33.5, lng: -70.5 });
});

test("any place in India reads back, and is noticed when swapped", () => {
  const degrees = (min, max) =>
    fc.double({ min, max, noNaN: true }).map((value) => value.toFixed(6));
  holds(
    fc.property(degrees(6.7, 37.1), degrees(68.1, 97.4), (lat, lng) => {
      expect(readPin(`${lat}, ${lng}`)).toEqual({ lat: Number(lat), lng: Number(lng) });
      expect(readPin(`${lng}, ${lat}`)).toEqual({ code: "pin_swapped" });
    }),
  );
});
