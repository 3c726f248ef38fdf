import { randomUUID } from "node:crypto";
import { HOME, shifted } from "../testing/company";
import { failPhotos, fillDisk } from "../testing/faults";
import { expect, test } from "../testing/fixtures";
import { LANGUAGES, LONG, openInLanguage } from "../testing/looks";
import { withSafeAreas } from "../testing/safeAreas";

const NEEDED = /This is needed|भरना ज़रूरी/;

for (const [language, { words }] of Object.entries(LANGUAGES)) {
  const { common, job, capture, hold, preset, report, today } = words;
  const taken = (count) => capture.count.replace("{{taken}}", count).replace("{{needed}}", 2);

  test(`each step of a job is legible and accessible: ${language}`, async ({
    company,
    openPhone,
  }) => {
    test.slow();
    const staff = await company.staff();
    const partner = await company.partner({ at: HOME });
    await company.job(partner, { ...LONG, plate: "KA01MW8888", ...shifted(HOME, 90, 60) });
    await company.job(partner, shifted(HOME, -900, 700));
    await company.booking({ slotStart: "06:00", slotEnd: "06:30" });
    await company.booking({ slotStart: "11:30", slotEnd: "12:30", payoutAmountPaise: 1250_50 });
    const phone = await openInLanguage(language, company, openPhone, { prepare: withSafeAreas });
    const { step } = phone;
    await phone.signIn(partner);

    await phone.sees(today.next);
    await phone.inspect("today");
    await phone.tab(words.offers.title);
    await phone.sees("₹1,250.50");
    await phone.inspect("offers");
    await phone.tab(today.title);
    await step(today.open, job.arrive, "accepted");
    await step(job.navigate, words.navigate.order, "navigate");
    await phone.tap(common.back);

    await phone.loseSignal();
    await step(job.arrive, taken(0));
    await step(capture.shutter, taken(1));
    await phone.tap(job.start);
    await expect(phone.page.getByRole("alert")).toBeVisible();
    await phone.inspect("start-blocked");
    const firstPhoto = new RegExp(words.photo.beforeNumber.replace("{{number}}", 1));
    await step(firstPhoto, words.photo.remove, "photo");
    await phone.tap(common.close);
    await step(words.note.add, words.note.label, "note");
    await phone.refusedWhileTyping(words.note.save, NEEDED, "note");
    await phone.tap(common.close);
    await step(capture.shutter, taken(2));
    await step(job.start, job.take_after, "working");
    await phone.tap(job.take_after);
    await phone.sees(capture.sameAngle);
    await expect(phone.button(capture.shutter)).toBeEnabled();
    await phone.inspect("after");
    await step(job.complete, capture.toChecklist, "complete-blocked");
    await step(capture.toChecklist, job.take_after);
    await phone.tickAll();
    await step(capture.shutter, taken(1));
    await step(capture.shutter, taken(2));
    await step(job.complete, hold.title, "too-fast");
    await step(hold.completeAnyway, job.done, "done-unsent");
    await step(common.back, words.send.goesLater, "today-unsent");
    await phone.tab(words.offers.title);
    await phone.sees(words.offers.needsSignal);
    await phone.inspect("offers-offline");
    await phone.tab(words.inbox.title);
    await phone.sees(words.inbox.empty);
    await phone.inspect("inbox-offline");

    await phone.regainSignal();
    await phone.tab(words.earnings.title);
    await step(new RegExp(words.pay.review), words.pay.reviewText, "done-held");
    await phone.tap(common.back);
    const [{ assignmentId }] = await staff.all("/staff/flags");
    const deduction = { amountPaise: 50_00, note: "The wheels were still muddy" };
    await staff.ok(`POST /staff/flags/${assignmentId}/deduct`, deduction);
    await staff.ok("POST /staff/payouts", {
      id: randomUUID(),
      partnerId: partner.id,
      amountPaise: 200_00,
    });
    await phone.pass(1);
    await phone.sees(deduction.note);
    await phone.lacks(words.pay.review);
    await phone.inspect("earnings");
    await step(/\+₹500/, job.done, "done-credited");
    await phone.tap(common.back);
    await phone.choose(words.earnings.payouts);
    await phone.sees(words.payout.requested);
    await phone.inspect("payouts");
  });

  test(`each trouble at a job is legible and accessible: ${language}`, async ({
    company,
    openPhone,
  }) => {
    test.slow();
    const staff = await company.staff();
    const partner = await company.partner({ at: HOME });
    const first = await company.job(partner, shifted(HOME, 900, 0));
    const second = await company.job(partner, { ...LONG, plate: "22BH1234AA" });
    await company.job(partner, { date: "2027-03-11" });
    const phone = await openInLanguage(language, company, openPhone, {
      permissions: ["geolocation"],
      prepare: withSafeAreas,
    });
    const { step, context } = phone;
    await phone.signIn(partner);

    await phone.tap(new RegExp(`^${words.time.tomorrow}`));
    await step(job.arrive, hold.earlyText, "day-early");
    await phone.tap(common.notNow);
    await step(report.cancelOrReport, report.text, "report");
    await phone.choose(report.cancel);
    await phone.refusedWhileTyping(report.confirmCancel, NEEDED, "cancel");
    await phone.choose(preset.unwell);
    await phone.lacks(NEEDED);
    await phone.inspect("cancel");
    await step(common.close, words.form.leaveTitle, "leave-form");
    await phone.tap(words.form.keepEditing);
    await phone.tap(report.confirmCancel);

    await phone.tap(today.open);
    await step(job.arrive, hold.title, "too-far");
    await context.setGeolocation({ latitude: HOME.lat, longitude: HOME.lng, accuracy: 1500 });
    await phone.tap(common.tryAgain);
    await context.clock.runFor(8000);
    await phone.sees(hold.ramp);
    await phone.inspect("weak-gps");
    await step(hold.arriveAnyway, capture.denied, "no-camera");
    await context.grantPermissions(["camera", "geolocation"]);
    await step(common.tryAgain, taken(0));

    failPhotos(company, 422, "The photo is cut off.");
    await step(capture.shutter, taken(1));
    await expect(phone.button(new RegExp(words.send.retry))).toBeVisible();
    const title = "Water is cut in Whitefield and Marathahalli until noon, so carry your own";
    await staff.ok("POST /staff/messages", { id: randomUUID(), title, body: "-", urgent: true });
    await phone.pass(1);
    await phone.sees(title);
    await phone.inspect("camera-urgent");
    const freeSpace = await fillDisk(phone);
    await step(capture.shutter, words.storage.text, "disk-full");
    await freeSpace();
    await phone.tap(common.ok);
    await step(common.close, words.send.photoStuck, "stuck");
    await step(/Water is cut/, words.inbox.message);
    await phone.tap(common.back);
    await step(common.back, words.send.stillSaved, "today-stuck");
    company.fault = null;
    await phone.tap(words.send.again);

    await phone.tap(today.resume);
    await phone.tap(report.title);
    await phone.choose(preset.car_missing);
    await phone.tap(report.send);
    await phone.tap(common.back);
    await step(new RegExp(job.reported), job.reportedTitle, "car-missing");
    await staff.ok(`POST /staff/bookings/${first.id}/reassign`, { partnerId: null });
    await staff.ok(`POST /staff/bookings/${second.id}/cancel`, { reason: "The customer is away" });
    await phone.pass(1);
    await phone.sees(words.ended.reassigned);
    await phone.inspect("reassigned");
    await step(job.backToToday, job.takenAway, "today-ended");
    await step(/22 BH/, words.ended.staff_cancelled, "cancelled");

    await phone.loseSignal();
    await phone.tap(report.title);
    await phone.choose(preset.pay_wrong);
    await phone.tap(report.send);
    await phone.tap(job.backToToday);
    await phone.tap(words.profile.title);
    await step(words.signOut.button, words.signOut.kept, "sign-out-unsent");
    await step(words.signOut.anyway, words.signIn.waitingText, "sign-in-unsent");
  });
}
