import { expect, test } from "vitest";
import { company } from "../testing/fixtures";

const PEOPLE = {
  ramesh: { fullName: "Ramesh Kumar Sharma", phone: "+919845012345" },
  jose: { fullName: "José D'Souza", phone: "+919845054321" },
  zakir: { fullName: "ज़ाकिर ख़ाँ", phone: "+919900011122" },
};

test.each([
  ["Ramesh Sharma", ["ramesh"]],
  ["sharma, R.", ["ramesh"]],
  ["rameshkumar", ["ramesh"]],
  ["Ra\u200bmesh 12345", ["ramesh"]],
  ["Ramesh Verma", []],
  ["dsouza jose", ["jose"]],
  ["खां जाकिर", ["zakir"]],
  ["98450", ["jose", "ramesh"]],
  ["12345 98450", []],
  ["+91 \u202a98450 12345\u202c", ["ramesh"]],
  ["098450-54321", ["jose"]],
  ["%", []],
])("a search for %j finds %j", async (typed, expected) => {
  const { server, staff } = await company();
  for (const details of Object.values(PEOPLE)) await server.partner(details);
  const found = await staff.all(`/staff/partners?search=${encodeURIComponent(typed)}`);
  expect(found.map(({ phone }) => phone).sort()).toEqual(
    expected.map((name) => PEOPLE[name].phone).sort(),
  );
});
