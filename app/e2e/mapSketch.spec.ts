import { expect, test } from "./testing/fixtures";

test("a pin moves when the finger lifts, and the map stays still under it", async ({
  company,
  signedIn,
}) => {
  const desk = await signedIn(await company.staff());
  const { mouse } = desk.page;
  await desk.page.goto(`${company.url}/app/new-booking`);
  await desk.fill({ "Map pin": "12.9716, 77.5946" });
  await desk.tap("Set on the map");
  const pin = desk.role("textbox", "Map pin");
  const map = desk.role("img", "Map with the booking's pin");
  await expect(map.locator("svg")).toHaveAttribute("height", "280");
  const spot = { position: { x: 240, y: 100 } };

  await map.hover(spot);
  await mouse.down();
  await expect(pin).toHaveValue("12.9716, 77.5946");
  await mouse.up();
  await expect(pin).not.toHaveValue("12.9716, 77.5946");
  const picked = await pin.inputValue();

  await map.click({ position: { x: 80, y: 200 } });
  await expect(pin).not.toHaveValue(picked);
  await map.click(spot);
  await expect(pin).toHaveValue(picked);
});
