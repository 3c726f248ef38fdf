import { randomUUID } from "node:crypto";

export const bookings = ({ server, partner, job }) => ({
  inputs: {
    "POST /staff/packages": [{ id: randomUUID(), name: "Quick", checklist: ["Dust"] }],
    "POST /staff/bookings": [server.bookingInput()],
    "PATCH /staff/bookings/{id}": [{ bay: "B2-14", seenFields: { bay: null } }],
    "POST /staff/bookings/move": [{ bookingIds: [job.id], partnerId: partner.id }],
    "POST /staff/day/close": [{ cars: [{ bookingId: job.id, reason: "Rain" }] }],
    "POST /staff/bookings/{id}/reassign": [{ partnerId: partner.id }],
    "POST /staff/bookings/{id}/cancel": [{ reason: "Away" }],
  },
});
