// The real server with one partner and one booking, in a process of its own. Its parent moves its clock.
import { HOME, startServer } from "../../server/testing/harness";

let aheadMs = 0;
const startedMs = Date.now();
const morningMs = Number(process.argv[2]);
const clock = { now: () => morningMs + (Date.now() - startedMs) + aheadMs };

const server = await startServer({ clock, listen: true });
const { phone, password, token } = await server.partner();
const booking = await server.booking({ plate: "KA01AB1234", payoutAmountPaise: 250_00 });

process.on("message", (ms) => {
  aheadMs += Number(ms);
  process.send(clock.now());
});
process.on("disconnect", () => process.exit());
process.send({ url: server.url, now: clock.now(), phone, password, token, booking, car: HOME });
