/** What staff do meanwhile. Only some seeds let them take jobs away. */
export function createStaff({ random, world, witness, bookings, accounts }) {
  const interferes = random.chance(0.5) ? 1 : 0;
  const booking = () => `/staff/bookings/${random.pick(bookings).id}`;

  async function post(path, body) {
    const reply = await world.asStaff("POST", path, body);
    if (reply.status >= 500) throw new Error(`POST ${path} gave ${reply.status}.`);
    return reply.status === 200;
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
    const { body: flags } = await world.asStaff("GET", "/staff/flags");
    if (flags.items.some((item) => item.assignmentId === assignmentId)) {
      witness.judged.add(assignmentId);
    }
    if (random.chance(0.5)) await post(`/staff/flags/${assignmentId}/clear`);
    else if (await post(`/staff/flags/${assignmentId}/deduct`, deduction)) {
      witness.judged.add(assignmentId);
    }
  }

  function payOut() {
    const amountPaise = random.between(1, 30_000);
    return post("/staff/payouts", {
      id: random.id(),
      partnerId: random.pick(accounts).id,
      amountPaise,
    });
  }

  const reassign = () =>
    post(`${booking()}/reassign`, { partnerId: random.pick([{ id: null }, ...accounts]).id });

  return {
    /** A restore may have brought back a suspension that was lifted. */
    async reinstateAll() {
      if (witness.restores) for (const account of accounts) await setStatus(account, "approved");
    },
    actions: [
      [2, judge],
      [1, payOut],
      [2 * interferes, interfere(reassign)],
      [0.4 * interferes, interfere(() => post(`${booking()}/cancel`, { reason: "Customer away" }))],
      [0.4 * interferes, interfere(suspend)],
    ],
  };
}
