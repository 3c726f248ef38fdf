import { addDays } from "core/time";
import { sampleSheet, SHEET_TYPE } from "../sampleCompany";
import { siteInput, subscriptionInput } from "../subscriptions";

export async function subscriptions({ server, staff, partner }) {
  const site = await staff.ok("POST /staff/sites", siteInput());
  const later = addDays(server.today(), 2);
  const input = subscriptionInput(server, {
    siteId: site.id,
    partnerId: partner.id,
    startDate: later,
  });
  const { id } = await staff.ok("POST /staff/subscriptions", input);
  return {
    ids: { sites: site.id, subscriptions: id, customers: id },
    inputs: {
      "POST /staff/sites": [siteInput({ id: site.id })],
      "POST /staff/subscriptions": [subscriptionInput(server, { startDate: later })],
      "PATCH /staff/subscriptions/{id}": [
        { bay: "B2-1", notes: "By the lift", windowEnd: "10:00" },
      ],
      "POST /staff/subscriptions/{id}/pause": [{ from: later, to: later }],
      "POST /staff/subscriptions/{id}/resume": [{}],
      "POST /staff/subscriptions/{id}/stop": [{ lastDate: addDays(later, 7) }],
      "POST /staff/subscriptions/propose": [{ subscriptionIds: [id], partnerId: partner.id }],
      "POST /staff/subscriptions/import": [
        sampleSheet({ start: later, cars: 1, partners: false }),
        SHEET_TYPE,
      ],
      "POST /regular-cars": [{ subscriptionIds: [id], accept: true }],
      "POST /days-off": [{ date: later, off: false }],
    },
  };
}
