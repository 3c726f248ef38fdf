import { randomUUID } from "node:crypto";

export const accounts = ({ jpeg }) => ({
  inputs: {
    "PATCH /me": [{ radiusKm: 6, pushToken: "token" }],
    "PUT /me/id-photo": [jpeg],
    "POST /application": [{ fullName: "Ravi", phone: "9876543210", city: "Pune", radiusKm: 5 }],
    "POST /staff/partners/{id}/status": [{ status: "approved" }],
    "POST /staff/messages": [{ id: randomUUID(), title: "Rain", body: "Wait", urgent: true }],
    "POST /staff/deletion-requests/{id}/status": [{ status: "in_progress" }],
  },
});
