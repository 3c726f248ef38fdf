import { underWay } from "core/route/visits";
import { useNav } from "hooks/useNav";
import { useEffect } from "react";
import { currentJobs } from "state/record";
import { serverNow } from "state/session";

/** After a kill or a restart, the partner is put back at the car that they were cleaning. */
export function useReopenActiveJob(): void {
  const navigation = useNav();
  useEffect(() => {
    const [job] = underWay(currentJobs(), serverNow());
    // In a browser, the address may already name a screen.
    if (!job || navigation.getState().routes.length > 1) return;
    const params = { assignmentId: job.assignmentId };
    const camera = job.status === "arrived" ? [{ name: "Capture" as const, params }] : [];
    const routes = [...navigation.getState().routes, { name: "Job" as const, params }, ...camera];
    navigation.reset({ index: routes.length - 1, routes: routes as [] });
  }, [navigation]);
}
