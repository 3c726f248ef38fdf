import { queryClient } from "api/queryClient";
import type { RegularCar } from "core/api/regularCar";
import { showToast } from "device/toast";
import { useAction } from "hooks/useAction";
import { i18n } from "i18n";
import { pollNow } from "state/push";
import { write } from "state/write";

/** Accepts, declines or gives up cars as they are on screen. It needs a signal, like any accept. */
export const useAnswer = () =>
  useAction(async ({ cars, accept }: { cars: RegularCar[]; accept: boolean }) => {
    const subscriptionIds = cars.map((car) => car.subscriptionId);
    const body = { subscriptionIds, accept, seenRevs: cars.map(({ rev }) => rev) };
    const list = await write("POST /regular-cars", { body }).catch((error: Error) => {
      // The card that would show it may be gone once the list is read again.
      showToast(error.message);
      throw error;
    });
    queryClient.setQueriesData({ queryKey: ["GET /regular-cars"] }, list);
    showToast(
      i18n.t(accept ? "regularCars.accepted" : "regularCars.refused", { count: cars.length }),
    );
    void pollNow();
  });
