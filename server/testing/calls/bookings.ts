import { randomUUID } from "node:crypto";

export const bookings = ({ server, partner }) => ({
  inputs: {
    "POST /staff/packages": [{ id: randomUUID(), name: "Quick", checklist: ["Dust"] }],
    "POST /staff/bookings": [server.bookingInput()],
    "POST /staff/bookings/{id}/reassign": [{ partnerId: partner.id }],
    "POST /staff/bookings/{id}/cancel": [{ reason: "Away" }],
  },
});
