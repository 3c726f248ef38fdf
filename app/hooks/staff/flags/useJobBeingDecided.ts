import { CallError } from "api/request";
import type { Assignment } from "core/api/flag";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useState } from "react";
import type { StaffRoutes } from "screens/staff/routes";
import { useAssignment } from "./useAssignment";

/** The job as it was when its form opened. Only a refusal brings it up to date, to be read again. */
export function useJobBeingDecided(params: StaffRoutes["Deduct"]) {
  const { read, booking, job: latest } = useAssignment(params);
  const sendAndClose = useSendAndClose();
  const [job, setJob] = useState<Assignment>();
  if (latest && !job) setJob(latest);

  async function send(sending: Promise<unknown>, done: string) {
    try {
      await sendAndClose(sending, done);
    } catch (error) {
      if (error instanceof CallError && error.body) {
        const { data } = await read.refetch();
        setJob(data?.assignments.find((one) => one.assignmentId === params.assignmentId));
      }
      throw error;
    }
  }

  return { read, booking, job, send };
}
