import IconNoRoom from "@material-symbols/svg-400/rounded/event_busy.svg";
import IconPartner from "@material-symbols/svg-400/rounded/person.svg";
import { CallError } from "api/request";
import type { Subscription } from "core/api/subscription";
import { showToast } from "device/toast";
import { countCars } from "core/subscription/terms";
import { useAction } from "hooks/useAction";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { ask } from "state/prompt";
import { write } from "state/write";
import type { Picked } from "./useSubscriptionForm";

/** Chosen cars, as they were when each was chosen, and the partner to ask about them. */
export function useProposal() {
  const { t } = useTranslation(["staff", "app"]);
  const [cars, setCars] = useState<Subscription[]>([]);
  const [partner, setPartner] = useState<Picked | null>(null);

  const send = useAction(async () => {
    if (cars.length === 0) throw new Error(t("site.chooseCars"));
    const taken = cars.filter(
      (car) => car.partnerAnswer === "accepted" && car.partnerId !== partner?.id,
    );
    if (!partner && !cars.some((car) => car.partnerId)) throw new Error(t("site.choosePartner"));
    const question = {
      icon: IconPartner,
      title: t("site.takeQuestion", { count: countCars(taken) }),
      lines: [t("site.takeText")],
      main: t("app:common.continue"),
    };
    if (taken.length > 0 && !(await confirm(question))) return;
    const body = {
      subscriptionIds: cars.map(({ id }) => id),
      seenRevs: cars.map(({ rev }) => rev),
      partnerId: partner?.id ?? null,
    };
    const { doNotFit } = await write("POST /staff/subscriptions/propose", { body }).catch(
      (error: unknown) => {
        // They are chosen afresh, from the list as it now stands.
        if (error instanceof CallError && error.body?.code === "changed_meanwhile") setCars([]);
        throw error;
      },
    );
    setCars([]);
    const title = partner ? t("site.asked", { name: partner.name }) : t("site.cleared");
    if (doNotFit === 0) return showToast(title);
    const lines = [t("site.doNotFit", { count: doNotFit })];
    await ask({ icon: IconNoRoom, tone: "warn", title, lines, main: t("app:common.ok") });
  });

  return { cars, setCars, partner, setPartner, send };
}
