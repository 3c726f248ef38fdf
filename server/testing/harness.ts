import { createHash, randomBytes, randomUUID } from "node:crypto";
import { STARTER_PACKAGES } from "core/starterPackages";
import { dateOf, startOf, timeOf, toInstant } from "core/time";
import sharp from "sharp";
import { createAccount } from "../auth/accounts";
import { hashPassword } from "../auth/secrets";
import { issueToken } from "../auth/tokens";
import { insertBookings } from "../bookings/store";
import { inTransaction } from "../context";
import { buildServer } from "../server";
import { inMemory, storedIn } from "../storage";
import { clientOf } from "./client";
import { jobDriver } from "./job";

export const HOME = { lat: 12.9716, lng: 77.5946 };
export const PASSWORD = "a test password";
/** A Wednesday morning. */
export const START_MS = startOf("2027-03-10", "06:00");

const UNLIMITED = { max: Number.MAX_SAFE_INTEGER, minutes: 1 };
/** Pass as `rateLimits`, for load. */
export const NO_RATE_LIMITS = {
  callsPerAccount: UNLIMITED,
  publicCallsPerAddress: UNLIMITED,
  signInsPerAddress: UNLIMITED,
  signUpsPerAddress: UNLIMITED,
};

/** A clock that stands still until it is moved. */
export function manualClock(ms = START_MS) {
  return { now: () => ms, set: (to) => void (ms = to), advance: (by) => void (ms += by) };
}

/** Sharp noise that is new each time, as honest proof is. Given a size or colour, it is one flat colour. */
export function makeJpeg(flat) {
  const { width = 64, height = 48, colour = "#2f6fd6" } = flat ?? {};
  const picture = flat
    ? sharp({ create: { width, height, channels: 3, background: colour } })
    : sharp(randomBytes(width * height), { raw: { width, height, channels: 1 } });
  return picture.jpeg().toBuffer();
}

let passwordHash;
let phones = 0;

/** A valid number that this process has not given out before. */
const nextPhone = () => `+9198${String(10_000_000 + ++phones)}`;

/**
 * The real server, with helpers to make what a test needs.
 *
 * - Storage: memory by default, files with `dataDir`, PostgreSQL with `databaseUrl` too, or `storage`.
 * - `clock`: anything with `now()`. By default a `manualClock()`; pass `Date` for the real one.
 * - `listen`: true, or a port, to serve on 127.0.0.1. `url` is then its address.
 * - Any other option is `buildServer`'s, such as `webDir`, `operator` or `rateLimits`.
 */
export async function startServer(options = {}) {
  const { clock = manualClock(), dataDir, databaseUrl, storage, listen, ...rest } = options;
  const stored = storage ?? (dataDir ? storedIn(dataDir, databaseUrl) : inMemory());
  const server = await buildServer(stored, { now: () => clock.now(), ...rest });
  if (listen) await server.app.listen({ host: "127.0.0.1", port: listen === true ? 0 : listen });
  return harnessOf(server, clock);
}

/** The helpers around any built server, such as the demo. */
export function harnessOf(server, clock) {
  const { app, ctx } = server;
  const anonymous = clientOf(app);
  const now = () => toInstant(ctx.now());
  let firstStaff;
  let bookings = 0;

  /** A signed-in client with the account's `id`, `phone`, `password` and `token`. */
  async function account(details = {}) {
    passwordHash ??= await hashPassword(PASSWORD);
    const { phone = nextPhone() } = details;
    const id = await createAccount(ctx, { ...details, phone }, passwordHash);
    return { id, phone, password: PASSWORD, ...clientOf(app, await issueToken(ctx, id)) };
  }

  const approved = (details) => account({ status: "approved", approvedAt: now(), ...details });

  const harness = {
    ...server,
    clock,
    url: server.origin(),
    anonymous,
    close: () => app.close(),
    client: (token) => clientOf(app, token),
    today: () => dateOf(ctx.now()),

    /** A new account that has not applied. */
    account,

    /** The same staff account each time, unless `details` are given. */
    staff(details) {
      const add = () => approved({ role: "staff", fullName: "Test Staff", ...details });
      return details ? add() : (firstStaff ??= add());
    },

    /** An approved partner. With `at`, they are on duty there. */
    async partner({ at, ...details } = {}) {
      const application = { fullName: "Test Partner", city: "Bengaluru", appliedAt: now() };
      const partner = await approved({ ...application, ...details });
      if (at) {
        await partner.ok("POST /duty", { onDuty: true });
        await harness.ping(partner, at);
      }
      return partner;
    },

    ping: (partner, { lat, lng }, extra = {}) =>
      partner.ok("POST /pings", {
        pings: [{ id: randomUUID(), lat, lng, accuracyM: 10, at: now(), ...extra }],
      }),

    /** The body of a booking at HOME today. Each has the next quarter hour from 06:00. */
    bookingInput(details = {}) {
      const startMs = START_MS + (bookings++ % 71) * 15 * 60_000;
      return {
        id: randomUUID(),
        customerName: "Asha Rao",
        customerPhone: "+919812345678",
        address: "12 Test Street",
        ...HOME,
        carMake: "Tata",
        carModel: "Nexon",
        plate: `KA01AB${1000 + bookings}`,
        packageId: STARTER_PACKAGES[0].id,
        date: harness.today(),
        slotStart: timeOf(startMs),
        slotEnd: timeOf(startMs + 15 * 60_000),
        payoutAmountPaise: 500_00,
        ...details,
      };
    },

    /** Staff cannot book a slot that has ended, so such a booking is stored directly. */
    async booking(details) {
      const [staff, input] = [await harness.staff(), harness.bookingInput(details)];
      if (startOf(input.date, input.slotEnd) > ctx.now())
        return staff.ok("POST /staff/bookings", input);
      await inTransaction(ctx, (tx) => insertBookings(tx, [{ ...input, createdBy: staff.id }]));
      return staff.ok(`GET /staff/bookings/${input.id}`);
    },

    /** Books a job, has the partner (on duty, nearby) accept it, and gives its `jobDriver`. */
    async job(partner, details) {
      const { id } = await harness.booking(details);
      return harness.drive(partner, await partner.ok(`POST /bookings/${id}/accept`));
    },

    drive: (partner, job) => jobDriver(partner, job, clock, makeJpeg),

    /** The hosted page's hidden fields, with the PKCE verifier that goes with them. */
    authorizeRequest(extra = {}) {
      const verifier = randomBytes(32).toString("base64url");
      const fields = {
        response_type: "code",
        client_id: "partner-app",
        redirect_uri: "partnerworkforce://auth",
        code_challenge: createHash("sha256").update(verifier).digest("base64url"),
        code_challenge_method: "S256",
        state: "some state",
        ...extra,
      };
      return { verifier, fields };
    },

    /** Goes through the hosted page as a person would, and gives a signed-in client. */
    async signIn({ phone, password = PASSWORD, intent = "sign-in", code }) {
      const { verifier, fields } = harness.authorizeRequest();
      const form = new URLSearchParams({
        ...fields,
        phone,
        password,
        intent,
        ...(code && { code }),
      });
      const { status, headers } = await anonymous.call("POST /auth/authorize", form);
      if (!headers.location) throw new Error(`The sign-in page answered ${status}.`);
      const redeem = new URLSearchParams({
        grant_type: "authorization_code",
        client_id: fields.client_id,
        redirect_uri: fields.redirect_uri,
        code: new URL(headers.location).searchParams.get("code"),
        code_verifier: verifier,
      });
      return clientOf(app, (await anonymous.ok("POST /auth/token", redeem)).access_token);
    },
  };
  return harness;
}
