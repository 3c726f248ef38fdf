import { vibrate } from "device/haptics";
import { useEffect } from "react";
import { useSession } from "state/session";

/** Vibrates when the gate's fix confirms cars, whichever screen is in front, so that a pocket knows. */
export function useConfirmedAlert(): void {
  const outbox = useSession((session) => session.account?.outbox);
  useEffect(() => {
    const confirmedCars = () => outbox?.getState().confirmed?.cars ?? 0;
    let known = confirmedCars();
    return outbox?.subscribe(() => {
      if (confirmedCars() > known) vibrate("success");
      known = confirmedCars();
    });
  }, [outbox]);
}
