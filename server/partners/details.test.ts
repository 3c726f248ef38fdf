import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { company, makeJpeg, tally, times } from "../testing/fixtures";

const APPLICATION = { fullName: "Ravi Kumar", phone: "9876543210", city: "Pune", radiusKm: 5 };
const edit = ({ id }, changes) => [`PATCH /staff/partners/${id}`, changes];
const decide = ({ id }, decision) => [`POST /staff/partners/${id}/status`, decision];
const idOf = async (server, phone) => (await (await server.signIn({ phone })).ok("GET /me")).id;

async function applicantAt(server, changes) {
  const applicant = await server.account();
  await applicant.ok("PUT /me/id-photo", await makeJpeg());
  await applicant.ok("POST /application", { ...APPLICATION, phone: applicant.phone, ...changes });
  return applicant;
}

test("the application's phone becomes the sign-in, unless another account has it", async () => {
  const { server, partner } = await company();
  const applicant = await applicantAt(server, { phone: "98765 43210" });
  expect(await idOf(server, "9876543210")).toBe(applicant.id);
  await expect(idOf(server, applicant.phone)).rejects.toThrow("400");
  const taken = await applicant.call("POST /application", { ...APPLICATION, phone: partner.phone });
  expect([taken.status, Object.keys(taken.body.fields)]).toEqual([422, ["phone"]]);
  expect(await idOf(server, "9876543210")).toBe(applicant.id);
});

test("a partner gets a new number and someone else the old one, and both can sign in", async () => {
  const { server, staff, partner } = await company();
  await times(2, () => staff.ok(...edit(partner, { phone: "98765 43210", fullName: "Ravi K" })));
  await server.signIn({ phone: partner.phone, intent: "create" });
  expect(await idOf(server, "9876543210")).toBe(partner.id);
  expect(await idOf(server, partner.phone)).not.toBe(partner.id);
  expect(await staff.all("/staff/partners?search=ravi 43210")).toMatchObject([{ id: partner.id }]);
  expect(await partner.all("/messages")).toMatchObject([
    { body: expect.stringContaining("+91 98765 43210") },
  ]);
});

test("of accounts that race for one number, one gets it and the others keep theirs", async () => {
  const { server, staff } = await company();
  const partners = await times(4, () => server.partner());
  const outcomes = await times(4, (n) =>
    staff.outcome(...edit(partners[n], { phone: "9876543210" })),
  );
  expect(tally(outcomes)).toEqual({ 200: 1, "422 phone_taken": 3 });
  const loser = partners[outcomes.indexOf("422 phone_taken")];
  expect(await idOf(server, loser.phone)).toBe(loser.id);
});

test("a decision or an edit made from a page that is out of date is refused", async () => {
  const { server, staff } = await company();
  const applicant = await applicantAt(server);
  const look = async () => (await staff.ok(`GET /staff/partners/${applicant.id}`)).version;
  const beforeNewPhoto = await look();
  await applicant.ok("PUT /me/id-photo", await makeJpeg({ colour: "red" }));
  const approve = (seenVersion) => decide(applicant, { status: "approved", seenVersion });
  expect(await staff.outcome(...approve(beforeNewPhoto))).toBe("409 changed_meanwhile");

  const seenVersion = await look();
  expect(await times(2, () => staff.outcome(...approve(seenVersion)))).toEqual(["200", "200"]);
  for (const stale of [
    decide(applicant, { status: "rejected", reason: "Blurred", seenVersion }),
    edit(applicant, { city: "Agra", seenVersion }),
  ]) {
    expect(await staff.outcome(...stale)).toBe("409 changed_meanwhile");
  }
  expect(await applicant.ok("GET /me")).toMatchObject({ status: "approved", city: "Pune" });
});

test("someone rejected for a blurred ID is sent back, sends another and is approved", async () => {
  const { server, staff, partner } = await company();
  const applicant = await applicantAt(server);
  const sendBack = { status: "pending", reason: "Send a sharper photo" };
  await staff.ok(...decide(applicant, { status: "rejected", reason: "Blurred" }));
  await times(2, () => staff.ok(...decide(applicant, sendBack)));
  expect(await applicant.ok("GET /me")).toMatchObject({
    status: "pending",
    appliedAt: null,
    rejectReason: sendBack.reason,
  });
  expect(await staff.outcome(...decide(applicant, { status: "approved" }))).toBe("422 not_applied");
  await applicant.ok("PUT /me/id-photo", await makeJpeg());
  expect(await applicant.ok("POST /application", APPLICATION)).toMatchObject({
    rejectReason: null,
  });
  expect(await staff.outcome(...decide(applicant, { status: "approved" }))).toBe("200");
  expect(await staff.outcome(...decide(partner, sendBack))).toBe("422 already_decided");
});

test.each([
  ["इंदौर", "Indore"],
  ["Bengaluru, Karnataka", "Bengaluru"],
])("a partner in %s gets the broadcast to %s", async (city, audienceCity) => {
  const { server, staff } = await company();
  const applicant = await applicantAt(server, { city });
  await staff.ok(...decide(applicant, { status: "approved" }));
  const message = { id: randomUUID(), title: "Rain", body: "Wait", urgent: true, audienceCity };
  await staff.ok("POST /staff/messages", message);
  expect(await applicant.all("/messages")).toMatchObject([{ title: "Rain" }]);
});

test("the company's cities are those of approved partners, and only staff see the counts", async () => {
  const { server, staff } = await company();
  for (const city of ["Thanjavur", "thanjavur"]) await server.partner({ city });
  const applicant = await applicantAt(server, { city: "Tanjore" });
  expect(await applicant.all("/cities")).toEqual([{ name: "Thanjavur" }, { name: "Bengaluru" }]);
  await staff.ok(...edit(applicant, { city: "Thanjavur" }));
  await staff.ok(...decide(applicant, { status: "approved" }));
  expect(await staff.all("/staff/cities")).toEqual([
    { name: "Thanjavur", partners: 3 },
    { name: "Bengaluru", partners: 1 },
  ]);
});

test.each([
  [{ upiId: " Ramesh.Yadav@OKAXIS" }, { upiId: "ramesh.yadav@okaxis" }, "••••adav@okaxis"],
  [
    { accountNumber: "0012 3456-७८९०", ifsc: "sbinO001234" },
    { accountNumber: "001234567890", ifsc: "SBIN0001234" },
    "••••7890, SBIN0001234",
  ],
])(
  "staff keep %j, which the partner sees masked and is told of once",
  async (typed, kept, masked) => {
    const { staff, partner } = await company();
    const [saved] = await times(2, () => staff.ok(...edit(partner, { payTo: typed })));
    expect(saved.payTo).toEqual(kept);
    expect(Object.values((await partner.ok("GET /me")).payTo).join(", ")).toBe(masked);
    expect(await partner.all("/messages")).toMatchObject([
      { body: expect.stringContaining(masked) },
    ]);
    expect((await staff.ok(...edit(partner, { payTo: null }))).payTo).toBeNull();
    expect(await partner.all("/messages")).toHaveLength(2);
  },
);

test("bank details that cannot be paid to are refused, each at its field", async () => {
  const { staff, partner } = await company();
  for (const [payTo, field] of [
    [{ upiId: "ramesh@gmail.com" }, "upiId"],
    [{ accountNumber: "123456789" }, "ifsc"],
    [{ accountNumber: "9.88E+09", ifsc: "SBIN0001234" }, "accountNumber"],
    [{ upiId: "ramesh@ybl", ifsc: "SBIN0001234" }, "ifsc"],
  ]) {
    const { status, body } = await staff.call(...edit(partner, { payTo }));
    expect([status, Object.keys(body.fields)]).toEqual([400, [`payTo.${field}`]]);
  }
});

test("an applicant is not buried by sign-ups that never apply", async () => {
  const { server, staff } = await company();
  const { id } = await applicantAt(server);
  await times(100, () => server.account());
  expect(await staff.all("/staff/partners?status=pending&applied=true")).toMatchObject([{ id }]);
  expect(await staff.ok("GET /staff/counts")).toMatchObject({ applicants: 1 });
});

test("staff see a partner's jobs, unfinished ones first, and their wallet entries", async () => {
  const { server, staff, partner } = await company();
  const [done, next] = [
    await server.job(partner),
    await server.job(partner, { date: "2027-03-11" }),
  ];
  await done.perform();
  expect(await staff.all(`/staff/partners/${partner.id}/jobs`)).toMatchObject([
    { bookingId: next.id, status: "accepted", pay: "none" },
    { bookingId: done.id, status: "completed", pay: "credited", payoutAmountPaise: 500_00 },
  ]);
  expect(await staff.all(`/staff/partners/${partner.id}/wallet-entries`)).toEqual(
    await partner.all("/wallet/entries"),
  );
});
