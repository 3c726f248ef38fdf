import { randomUUID } from "node:crypto";

export async function wallet({ staff, payout }) {
  const run = { id: randomUUID() };
  await staff.ok("POST /staff/pay-runs", run);
  return {
    ids: { "pay-runs": run.id },
    inputs: {
      "POST /staff/payouts": [payout],
      "POST /staff/payouts/{id}/status": [{ status: "paid", providerRef: "UTR1" }],
      "POST /staff/payouts/{id}/reference": [{ providerRef: "UTR1" }],
      "POST /staff/pay-runs": [run],
      "POST /staff/pay-runs/{id}/paid": [{ providerRef: "UTR2" }],
    },
  };
}
