import { combine } from "../combine";
import account from "./account.json";
import bookings from "./bookings.json";
import broadcast from "./broadcast.json";
import day from "./day.json";
import duty from "./duty.json";
import earnings from "./earnings.json";
import exportSheets from "./exports.json";
import flags from "./flags.json";
import inbox from "./inbox.json";
import job from "./job.json";
import notices from "./notices.json";
import offers from "./offers.json";
import payouts from "./payouts.json";
import server from "./server.json";
import session from "./session.json";
import shared from "./shared.json";
import sheets from "./sheets.json";
import starters from "./starters.json";
import subscriptions from "./subscriptions.json";
import today from "./today.json";

export default combine(
  account,
  bookings,
  broadcast,
  day,
  duty,
  earnings,
  exportSheets,
  flags,
  inbox,
  job,
  notices,
  offers,
  payouts,
  server,
  session,
  shared,
  sheets,
  starters,
  subscriptions,
  today,
);
