export const wallet = ({ payout }) => ({
  inputs: {
    "POST /staff/payouts": [payout],
    "POST /staff/payouts/{id}/status": [{ status: "processing" }],
  },
});
