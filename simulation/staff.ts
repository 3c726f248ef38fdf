import { MINUTE_MS } from "core/time";

/** What staff do meanwhile. Only some seeds let them take jobs away. */
export function createStaff({ random, world, phone, witness, bookings, accounts }) {
  const interferes = random.chance(0.5) ? 1 : 0;
  const booking = () => `/staff/bookings/${random.pick(bookings).id}`;

  async function post(path, body) {
    const reply = await world.asStaff("POST", path, body);
    if (reply.status >= 500) throw new Error(`POST ${path} gave ${reply.status}.`);
    return reply.body;
  }

  const interfere = (act) => () => {
    witness.interfered = true;
    return act();
  };

  const setStatus = ({ id }, status) =>
    post(`/staff/partners/${id}/status`, {
      status,
      ...(status === "suspended" && { reason: "x" }),
    });

  async function suspend() {
    const account = random.pick(accounts);
    await setStatus(account, "suspended");
    world.timeline.after(random.between(0, 120_000), () => setStatus(account, "approved"));
  }

  async function judge() {
    const assignmentId = random.pick([...witness.seen.keys()]);
    if (!assignmentId) return;
    const deduction = { amountPaise: random.between(1, 20_000), note: "Streaks on the glass" };
    const assignments = world.db.selectFrom("assignments").select("credited");
    const before = await assignments.where("id", "=", assignmentId).executeTakeFirst();
    const job = random.chance(0.5)
      ? await post(`/staff/flags/${assignmentId}/clear`)
      : await post(`/staff/flags/${assignmentId}/deduct`, deduction);
    const isGiven = !before?.credited && (job.pay === "credited" || job.flagDetails?.length);
    if (isGiven) witness.judged.add(assignmentId);
  }

  function payOut() {
    const amountPaise = random.between(1, 30_000);
    return post("/staff/payouts", {
      id: random.id(),
      partnerId: random.pick(accounts).id,
      amountPaise,
    });
  }

  const reassign = (path = booking()) =>
    post(`${path}/reassign`, { partnerId: random.pick([{ id: null }, ...accounts]).id });

  /** What makes late work: a job is taken from a partner who is at it with no signal. */
  function takeAwayUnheard() {
    const view = phone.state().jobs.find(({ job }) => job.status === "in_progress");
    if (!view) return undefined;
    phone.network.hasSignal = false;
    world.timeline.after(15 * MINUTE_MS, () => (phone.network.hasSignal = true));
    return reassign(`/staff/bookings/${view.job.id}`);
  }

  return {
    /** A restore may have brought back a suspension that was lifted. */
    async reinstateAll() {
      if (witness.restores) for (const account of accounts) await setStatus(account, "approved");
    },
    actions: [
      [2, judge],
      [1, payOut],
      [2 * interferes, interfere(reassign)],
      [3 * interferes, interfere(takeAwayUnheard)],
      [0.4 * interferes, interfere(() => post(`${booking()}/cancel`, { reason: "Customer away" }))],
      [0.4 * interferes, interfere(suspend)],
    ],
  };
}
