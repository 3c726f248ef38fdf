import { restoreInputOf } from "core/job/restore";

export const jobs = ({ job, jpeg, fix }) => ({
  inputs: {
    "POST /jobs/{assignmentId}/restore": [restoreInputOf(job.accepted)],
    "POST /bookings/{id}/status": job
      .stepsCall({ type: "note", text: "Hello" }, { type: "arrive", fix })
      .slice(1),
    "POST /bookings/{id}/photos": job.photoCall("after", jpeg).slice(1),
    "POST /staff/flags/clear": [{ assignmentIds: [job.assignmentId] }],
    "POST /staff/flags/{assignmentId}/deduct": [{ amountPaise: 1, note: "Late" }],
    "POST /staff/assignments/{assignmentId}/pay": [{ note: "Travelled" }],
  },
});
