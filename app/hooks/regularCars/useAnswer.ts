import { queryClient } from "api/queryClient";
import type { RegularCar } from "core/api/regularCar";
import { showToast } from "device/toast";
import { useAction } from "hooks/useAction";
import { i18n } from "i18n";
import { pollNow } from "state/push";
import { sendFirst } from "state/sendFirst";
import { write } from "state/write";

async function answer(cars: RegularCar[], accept: boolean) {
  if (!accept) await sendFirst((job) => cars.some(({ plate }) => plate === job.plate));
  const subscriptionIds = cars.map((car) => car.subscriptionId);
  const body = { subscriptionIds, accept, seenRevs: cars.map(({ rev }) => rev) };
  const list = await write("POST /regular-cars", { body });
  queryClient.setQueriesData({ queryKey: ["GET /regular-cars"] }, list);
  showToast(
    i18n.t(accept ? "regularCars.accepted" : "regularCars.refused", { count: cars.length }),
  );
  void pollNow();
}

/** Accepts, declines or gives up cars as they are on screen. It needs a signal, like any accept. */
export const useAnswer = () =>
  useAction(({ cars, accept }: { cars: RegularCar[]; accept: boolean }) =>
    // As a toast, since the card may be gone once the list is read again.
    answer(cars, accept).catch((error: Error) => showToast(error.message)),
  );
