import { expect, test } from "vitest";
import { firstName } from "./names";

test.each([
  ...[
    "Asha",
    "Asha Rao",
    " Asha  K Rao",
    "Dr. K. Asha Rao",
    "Smt Asha Rao",
    "K.S.Asha",
    "k Asha rao",
  ],
  ...["Mrs.Asha Rao", "Asha.Rao", "Asha,Rao", "Asha(Rao)", "Asha/Ravi Rao", "Adv. Asha Rao"],
])("a partner is sent only Asha of %j", (name) => expect(firstName(name)).toBe("Asha"));

test.each([
  ["डॉ.रीना राव", "रीना"],
  ["श्रीमती के. आशा राव", "आशा"],
  ["एस. आशा", "आशा"],
  ["Md. Irfan Khan", "Irfan"],
  ["Om Prakash", "Om"],
  ["ASHA RAO", "ASHA"],
  ["K", "K"],
  ["", ""],
])("the first name of %j is %j", (name, first) => expect(firstName(name)).toBe(first));
