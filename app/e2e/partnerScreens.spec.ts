import { randomUUID } from "node:crypto";
import en from "../i18n/en.json" with { type: "json" };
import hi from "../i18n/hi.json" with { type: "json" };
import { HOME, shifted } from "./testing/company";
import { expect, test } from "./testing/fixtures";
import { inspect } from "./testing/inspect";

const LOOKS = {
  plain: { words: en },
  "dark-large": { words: en, colorScheme: "dark", viewport: { width: 412, height: 915 } },
  hindi: { words: hi, locale: "hi-IN" },
  "double-text": { words: en, fontSize: 32 },
};

const LONG = {
  customerName: "Venkatanarasimharajuvaripeta Subramaniam",
  address:
    "Flat 1204, Tower C, Test Lakeside Habitat Phase 2, Basement 3 pillar 117, Varthur Main Road, Bengaluru",
  carMake: "Maruti Suzuki",
  carModel: "Grand Vitara Intelligent Hybrid",
  notes: "Ask the guard for the key. Do not use water inside.",
};

for (const [look, { words, fontSize = 16, ...options }] of Object.entries(LOOKS)) {
  const { common, job, capture, hold, profile } = words;

  async function open(company, openPhone, account) {
    const prepare = async ({ page, context }) => {
      const browser = await context.newCDPSession(page);
      await browser.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
    };
    const phone = await openPhone(company, { ...options, prepare });
    let number = 0;
    const group = test.info().title.split(" ")[1];
    phone.inspect = (name, page = phone.page) =>
      inspect(page, `${look}-${group}-${String(++number).padStart(2, "0")}-${name}`);
    await expect(phone.button(words.signIn.button)).toBeEnabled();
    await phone.inspect("sign-in");
    const popup = await phone.openSignIn(words.signIn.button);
    await popup.locator("[name=phone]").fill(account.phone);
    await popup.locator("[name=password]").fill(account.password);
    await popup.locator("[name=password]").press("Enter");
    return phone;
  }

  test(`the job screens are legible and accessible: ${look}`, async ({ company, openPhone }) => {
    test.slow();
    const partner = await company.partner({ at: HOME });
    await company.job(partner, { ...LONG, plate: "KA01MW8888", ...shifted(HOME, 90, 60) });
    await company.job(partner, shifted(HOME, -900, 700));
    await company.booking({ slotStart: "06:00", slotEnd: "06:30" });
    await company.booking({ slotStart: "11:30", slotEnd: "12:30", payoutAmountPaise: 1250_50 });
    const phone = await open(company, openPhone, partner);
    const step = async (tap, sign, name) => {
      await phone.tap(tap);
      await phone.sees(sign);
      if (name) await phone.inspect(name);
    };
    const taken = (count) => capture.count.replace("{{taken}}", count).replace("{{needed}}", 2);

    await phone.sees(words.today.next);
    await phone.inspect("today");
    await phone.tab(words.offers.title);
    await phone.sees("₹1,250.50");
    await phone.inspect("offers");
    await phone.tab(words.today.title);
    await step(words.today.open, job.arrive, "accepted");
    await step(job.navigate, words.navigate.order, "navigate");
    await phone.tap(common.back);
    await step(words.report.cancelOrReport, words.report.text, "report");
    await phone.tap(common.close);

    await phone.loseSignal();
    await step(job.arrive, taken(0));
    await step(capture.shutter, taken(1));
    await phone.tap(job.start);
    await expect(phone.page.getByRole("alert")).toBeVisible();
    await phone.inspect("start-blocked");
    await step(
      new RegExp(words.photo.beforeNumber.replace("{{number}}", 1)),
      words.photo.remove,
      "photo",
    );
    await phone.tap(common.close);
    await step(words.note.add, words.note.label, "note");
    await phone.tap(common.close);
    await step(capture.shutter, taken(2));
    await step(job.start, job.take_after, "working");
    await step(job.take_after, capture.sameAngle, "after");
    await step(job.complete, capture.toChecklist, "complete-blocked");
    await step(capture.toChecklist, job.take_after);
    await phone.tickAll();
    await phone.tap(job.take_after);
    await step(capture.shutter, taken(1));
    await step(capture.shutter, taken(2));
    await step(job.complete, hold.title, "hold");
    await step(hold.completeAnyway, job.done, "done-unsent");
    await step(job.backToToday, words.send.goesLater, "today-unsent");

    await phone.regainSignal();
    await phone.lacks(words.pay.waiting);
    const [{ assignmentId }] = await (await company.staff()).all("/staff/flags");
    const deduction = { amountPaise: 50_00, note: "The wheels were still muddy" };
    await (await company.staff()).ok(`POST /staff/flags/${assignmentId}/deduct`, deduction);
    await phone.pass(1);
    await phone.tab(words.earnings.title);
    await phone.sees(deduction.note);
    await phone.inspect("earnings");
    await step(/\+₹500/, job.done, "done-credited");
  });

  test(`the account screens are legible and accessible: ${look}`, async ({
    company,
    openPhone,
  }) => {
    test.slow();
    const account = await company.account({
      fullName: LONG.customerName,
      city: "Thiruvananthapuram",
    });
    const staff = await company.staff();
    const phone = await open(company, openPhone, account);
    const visit = async (tap, sign, name, leave = common.back) => {
      await phone.tap(tap);
      await phone.sees(sign);
      await phone.inspect(name);
      await phone.tap(leave);
    };
    const decide = async (decision, sign, name) => {
      await staff.ok(`POST /staff/partners/${account.id}/status`, decision);
      await phone.page.goto(company.url);
      await phone.sees(sign);
      await phone.inspect(name);
    };

    await phone.tap(words.application.send);
    await phone.sees(words.application.photoNeeded);
    await phone.inspect("application");
    await phone.addIdPhoto(words.application);
    await phone.tap(words.application.send);
    await phone.sees(words.awaiting.title);
    await phone.inspect("awaiting");
    await decide({ status: "approved" }, words.today.empty, "today-empty");
    const message = {
      id: randomUUID(),
      title: "Water cut in Whitefield today",
      body: LONG.address,
      urgent: true,
    };
    await staff.ok("POST /staff/messages", message);
    await phone.pass(1);
    await phone.tab(words.offers.title);
    await phone.sees(message.title);
    await phone.inspect("off-duty");
    await phone.tab(words.inbox.title);
    await phone.sees(words.inbox.unread);
    await phone.inspect("inbox");
    await visit(/Water cut/, LONG.address, "message");

    await phone.tap(profile.title);
    await phone.sees(words.sharing.off);
    await phone.inspect("profile");
    await visit(/yourself|अपने लिए/, /Cleaning only|सिर्फ़ सफ़ाई/, "provider-notice");
    await visit(/No ads|न विज्ञापन/, "Sentry", "data-use");
    await visit(new RegExp(words.radius.title), words.radius.label, "radius", common.close);
    await visit(words.dutyRecord.title, words.dutyRecord.empty, "duty-record");
    await visit(words.deletion.request, words.deletion.intro, "deletion");
    await decide(
      { status: "suspended", reason: "Two complaints" },
      words.blocked.suspended,
      "blocked",
    );

    const language = words === hi ? "hi" : "en";
    const hosted = new URLSearchParams(company.authorizeRequest({ ui_locales: language }).fields);
    for (const [name, path] of Object.entries({
      hosted: `auth/authorize?${hosted}`,
      privacy: `privacy?lang=${language}`,
    })) {
      await phone.page.goto(`${company.url}/${path}`);
      await phone.inspect(name);
    }
  });
}
