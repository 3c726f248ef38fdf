import { useNav } from "hooks/useNav";

/** Shows another car on the job's page, so that Back leads to Today however many were done. */
export function useOpenJob() {
  const navigation = useNav();
  return ({ assignmentId }: { assignmentId: string }) => navigation.popTo("Job", { assignmentId });
}
