import { randomUUID } from "node:crypto";

export const duty = ({ at, fix }) => ({
  inputs: {
    "POST /duty": [{ onDuty: true, at, clockOffsetMs: 0 }],
    "POST /pings": [{ pings: [{ id: randomUUID(), ...fix }] }],
  },
});
