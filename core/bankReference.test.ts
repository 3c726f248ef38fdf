import { expect, test } from "vitest";
import { bankReferenceIn } from "./bankReference";

test.each([
  ["412345678901", "412345678901"],
  ["HDFCN52027031012345678", "HDFCN52027031012345678"],
  ["P069270A1234567", "P069270A1234567"],
  ["UTR77", "UTR77"],
  ["UTR: 412345678901 to 98765 43210", "UTR: 412345678901"],
  ["UPI/412345678901/RAMESH YADAV/9876543210@ybl", "412345678901"],
  ["+919876543210 ४१२३४५६७८९०१", "412345678901"],
  ["N123456789012 a/c 50100123456789", "N123456789012"],
  ["ramesh.yadav@okaxis", null],
  ["ramesh123456@okaxis", null],
  ["ravi9876543210", null],
  ["RAVI123456", null],
  ["ravi123456-1@okaxis", null],
  ["upi ravi123", null],
  ["N123456789012 HDFC0001234", "N123456789012"],
  ["NEFT 5010 0123 456789", null],
  ["412345678901 to a/c no. 001234567890", "412345678901"],
  ["IMPS 60200987654321", null],
  ["Paid 125000 on 10032027", null],
  ["Cheque 004512", "Cheque 004512"],
  ["UPI 98765-43210", null],
  ["Cash to रमेश यादव", null],
])("the bank's reference in %j is %j", (typed, reference) => {
  expect(bankReferenceIn(typed, "50100123456789")).toBe(reference);
});
