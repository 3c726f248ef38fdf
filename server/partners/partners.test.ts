import { expect, test } from "vitest";
import { balanceOf, company, HOME, makeJpeg, times } from "../testing/fixtures";

const APPLICATION = {
  fullName: " Ravi  Kumar ",
  phone: "98765 43210",
  city: "bangalore",
  radiusKm: 5,
};
const statusCall = ({ id }, status, reason) => [
  `POST /staff/partners/${id}/status`,
  { status, reason },
];

test("an applicant waits for approval, and then finds every list empty", async () => {
  const { server, staff, photoFiles } = await company();
  const applicant = await server.account();
  expect(await applicant.outcome("POST /application", APPLICATION)).toBe("422 needs_id_photo");
  expect(await staff.outcome(...statusCall(applicant, "approved"))).toBe("422 not_applied");
  await applicant.ok("PUT /me/id-photo", await makeJpeg());
  const { idPhotoUrl } = await applicant.ok("PUT /me/id-photo", await makeJpeg());
  expect(photoFiles()).toHaveLength(1);
  expect(
    await applicant.ok("POST /application", APPLICATION, { "accept-language": "hi" }),
  ).toMatchObject({
    status: "pending",
    fullName: "Ravi Kumar",
    phone: "+919876543210",
    city: "Bengaluru",
    noticeLanguage: "hi",
  });
  expect(await applicant.outcome("GET /jobs")).toBe("403 account_pending");
  expect(await staff.outcome(`GET ${idPhotoUrl}`)).toBe("200");

  await staff.ok(...statusCall(applicant, "approved"));
  for (const list of ["/jobs", "/offers", "/messages", "/wallet/entries"]) {
    expect(await applicant.all(list)).toEqual([]);
  }
  expect(await applicant.outcome("POST /application", APPLICATION)).toBe("422 already_decided");
  expect(await applicant.outcome("PUT /me/id-photo", await makeJpeg())).toBe("422 already_decided");
});

test("suspension ends duty and reopens unfinished jobs, and money owed stays", async () => {
  const { server, staff, partner } = await company();
  await (await server.job(partner)).perform();
  const job = await server.job(partner);
  const { rev } = await job.start();
  await staff.ok(...statusCall(partner, "suspended", "Complaints"));
  expect(await partner.ok("GET /me")).toMatchObject({ onDuty: false, rejectReason: "Complaints" });
  expect(await staff.ok(`GET /staff/bookings/${job.id}`)).toMatchObject({
    status: "open",
    partnerId: null,
  });

  expect(await staff.ok(...statusCall(partner, "approved"))).toMatchObject({
    rejectReason: null,
    balancePaise: 500_00,
  });
  expect(await job.read()).toMatchObject({ endedReason: "suspended", rev: rev + 1 });
  expect(await balanceOf(partner)).toBe(500_00);
});

test("a suspension racing an accept never leaves a suspended partner with a job", async () => {
  const { server, staff } = await company();
  for (let round = 0; round < 40; round++) {
    const [partner, { id }] = await Promise.all([server.partner({ at: HOME }), server.booking()]);
    const calls = [
      () => partner.call(`POST /bookings/${id}/accept`),
      () => staff.ok(...statusCall(partner, "suspended", "Racing")),
    ];
    await Promise.all((round % 2 ? calls : calls.toReversed()).map((call) => call()));
    expect(await staff.ok(`GET /staff/bookings/${id}`)).toMatchObject({
      status: "open",
      partnerId: null,
    });
  }
});

test("the last staff account stays, even when two suspend each other at once", async () => {
  const { server, staff } = await company();
  expect(await staff.outcome(...statusCall(staff, "suspended", "Leaving"))).toBe("422 last_staff");
  let survivor = staff;
  for (let round = 0; round < 10; round++) {
    const pair = [survivor, await server.staff({})];
    const outcomes = await times(2, (n) =>
      pair[n].outcome(...statusCall(pair[1 - n], "suspended", "Racing")),
    );
    expect(outcomes.filter((outcome) => outcome === "200")).toHaveLength(1);
    survivor = pair[outcomes.indexOf("200")];
  }
});

test("the list pages through partners alone, by status and by a name or phone as typed", async () => {
  const { server, staff } = await company();
  await times(60, () => server.account());
  const { id } = await server.partner({ fullName: "Élan D'Souza", phone: "+919876543210" });
  expect(new Set((await staff.all("/staff/partners")).map((each) => each.id)).size).toBe(62);
  expect(await staff.all("/staff/partners?status=approved")).toHaveLength(2);
  const search = async (text) =>
    (await staff.all(`/staff/partners?search=${encodeURIComponent(text)}`)).map((each) => each.id);
  for (const typed of ["élan dsouza", "098765-43210", "43210"])
    expect(await search(typed)).toEqual([id]);
  expect(await search("%")).toEqual([]);
});
