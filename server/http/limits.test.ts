import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { LIMITS } from "core/limits";
import { toInstant } from "core/time";
import { expect, test } from "vitest";
import { arrivedAtJob } from "../testing/arrived";
import { dump, HOME, makeJpeg } from "../testing/fixtures";
import { serverProcess, settingsFor } from "../testing/processes";

test("input over each limit is refused by a server with a 256 MB heap", async ({ annotate }) => {
  const { server, staff, partner, job, photoFiles, ...place } = await arrivedAtJob();
  const small = { ...settingsFor(place), NODE_OPTIONS: "--max-old-space-size=256" };
  const running = await serverProcess("serve", small);
  const [asPartner, asStaff] = [running.client(partner.token), running.client(staff.token)];

  /** The server hangs up on a body that is too large, so none is sent beyond the limit. */
  async function upload([line, , headers], type, length, body) {
    const [method, path] = line.split(" ");
    const sending = request(running.url + path, {
      method,
      agent: false,
      headers: {
        ...headers,
        authorization: `Bearer ${partner.token}`,
        "content-type": type,
        ...length,
      },
    });
    sending.on("error", () => {}).write(body);
    const [reply] = await once(sending, "response");
    const { code } = await json(reply);
    sending.destroy();
    return `${reply.statusCode} ${code}`;
  }

  const side = Math.sqrt(LIMITS.photoPixels) + 1;
  const bomb = await makeJpeg({ width: side, height: side });
  const ping = { id: randomUUID(), ...HOME, accuracyM: 5, at: toInstant(Date.now()) };
  const deep = Buffer.from("[".repeat(130_000) + "]".repeat(130_000));
  const wide = Object.fromEntries(Array.from({ length: 20_000 }, (_, n) => [`k${n}`, 0]));
  const steps = Array(LIMITS.eventsPerRequest + 1).fill({ type: "start" });
  const ids = Array(LIMITS.flagsPerRequest + 1).fill(job.assignmentId);
  const checklist = Array.from({ length: LIMITS.checklistItems + 1 }, (_, n) => `Item ${n}`);
  const [pings, photo] = [["POST /pings"], job.photoCall("before")];
  const gigabyte = { "content-length": 2 ** 30 };
  const overLimit = (bytes) => Buffer.alloc(bytes + 1, " ");
  const cases = {
    "413 too_large": {
      "a JSON body of 1 GB": () => upload(pings, "application/json", gigabyte, "["),
      "endless JSON": () => upload(pings, "application/json", {}, overLimit(LIMITS.jsonBytes)),
      "a photo of 1 GB": () => upload(photo, "image/jpeg", gigabyte, "x"),
      "an endless photo": () => upload(photo, "image/jpeg", {}, overLimit(LIMITS.photoBytes)),
    },
    "413 photo_pixels": { pixels: () => asPartner.outcome(...job.photoCall("before", bomb)) },
    "400 invalid_input": {
      nesting: () => asPartner.outcome("POST /pings", deep, { "content-type": "application/json" }),
      keys: () => asPartner.outcome("PATCH /me", wide),
      pings: () =>
        asPartner.outcome("POST /pings", { pings: Array(LIMITS.pingsPerRequest + 1).fill(ping) }),
      "empty pings": () => asPartner.outcome("POST /pings", { pings: Array(80_000).fill({}) }),
      events: () => asPartner.outcome(...job.stepsCall(...steps)),
      flags: () => asStaff.outcome("POST /staff/flags/clear", { assignmentIds: ids }),
      checklist: () =>
        asStaff.outcome("POST /staff/packages", { id: randomUUID(), name: "Long", checklist }),
      text: () => asPartner.outcome(...job.stepsCall({ type: "note", text: "a ".repeat(125_000) })),
      phone: () =>
        asStaff.outcome(
          "POST /staff/bookings",
          server.bookingInput({ customerPhone: "9 ".repeat(125_000) }),
        ),
      "combining marks": () =>
        asPartner.outcome(...job.stepsCall({ type: "note", text: "\u0301\u0316".repeat(62_000) })),
    },
  };

  const before = await dump(server);
  const times = [];
  for (const [refusal, sends] of Object.entries(cases)) {
    for (const [name, send] of Object.entries(sends)) {
      const began = performance.now();
      expect(await send(), name).toBe(refusal);
      times.push(`${name} ${Math.round(performance.now() - began)} ms`);
    }
  }
  await annotate(times.join(", "));
  expect([await dump(server), photoFiles()]).toEqual([before, []]);
  expect(await running.anonymous.outcome("GET /health")).toBe("200");
});
