import { LOCALES } from "./testing/company";
import { test } from "./testing/desk";
import { expect } from "./testing/fixtures";
import { openInLanguage } from "./testing/looks";

const hi = LOCALES.hi.text.staff;

test("staff add a package, whose checklist holds no item twice", async ({ company, desk }) => {
  await desk.tab("More");
  await desk.tap(/^Packages/);
  await desk.tap("New package");
  await desk.fill({ Name: "Quick wipe", Checklist: "Wipe\n\nWipe" });
  await desk.tap("Save");
  await desk.sees("in the checklist twice");
  await desk.fill({ Checklist: "Wipe\nDry", "Minutes for one car": "8" });
  await desk.tap("Save");
  await desk.sees("Wipe · Dry");
  expect(await (await company.staff()).all("/staff/packages")).toContainEqual(
    expect.objectContaining({ name: "Quick wipe", checklist: ["Wipe", "Dry"], minutes: 8 }),
  );
});

test("a starter package is edited in Hindi, and its other lines stay in both languages", async ({
  company,
  openPhone,
}) => {
  const staff = await company.staff();
  const [starter] = await staff.all("/staff/packages");
  const desk = await openInLanguage("hi", company, openPhone);
  await desk.signIn(staff);
  await desk.sees(hi.day.empty);
  await desk.page.goto(`${company.url}/app/edit-package?packageId=${starter.id}`);
  const checklist = desk.role("textbox", hi.packages.checklist);
  await expect(checklist).toHaveValue(/^[^a-z]+$/);
  await checklist.fill(`${await checklist.inputValue()}\nछत पोंछें`);
  await desk.tap(hi.shared.save);
  await desk.sees(hi.packages.saved);
  expect(await staff.all("/staff/packages")).toContainEqual({
    ...starter,
    checklist: [...starter.checklist, "छत पोंछें"],
  });
});
