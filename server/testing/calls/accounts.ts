export const accounts = async ({ server, jpeg }) => ({
  ids: { members: (await server.staff({})).id },
  inputs: {
    "PATCH /me": [{ radiusKm: 6, pushToken: "token" }],
    "PUT /me/id-photo": [jpeg],
    "POST /application": [{ fullName: "Ravi", phone: "9876543210", city: "Pune", radiusKm: 5 }],
    "POST /staff/partners/{id}/status": [{ status: "approved" }],
    "PATCH /staff/partners/{id}": [{ city: "Pune", payTo: { upiId: "ravi@okaxis" } }],
    "POST /staff/members": [{ name: "Meera", phone: "9876501234" }],
    "POST /staff/deletion-requests/{id}/status": [{ status: "in_progress" }],
  },
});
