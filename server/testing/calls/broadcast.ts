import { randomUUID } from "node:crypto";

export const broadcast = () => ({
  inputs: {
    "POST /staff/messages": [{ id: randomUUID(), title: "Rain", body: "Wait", urgent: true }],
  },
});
