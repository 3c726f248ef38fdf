import IconErase from "@material-symbols/svg-400/rounded/delete.svg";
import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import Hero from "components/Hero";
import { Card, Fact } from "components/Layout";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import { formatPhone } from "core/phone";
import { formatPlate } from "core/plate";
import { MINUTE_MS } from "core/time";
import { useAction } from "hooks/useAction";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";
import { confirmWarily } from "state/confirm";
import { write } from "state/write";
import type { ScreenProps } from "types";

/** Years of photos are removed one by one. */
const ERASING_MS = 5 * MINUTE_MS;

export default function EraseCustomerScreen({ route }: ScreenProps<"EraseCustomer">) {
  const { t } = useTranslation("staff");
  const params = { id: route.params.subscriptionId ?? route.params.bookingId ?? "" };
  const read = useRead("GET /staff/customers/{id}", { params });
  const erase = useAction(() =>
    write("POST /staff/customers/{id}/erase", { params, timeoutMs: ERASING_MS }),
  );
  const title = t("eraseCustomer.title");
  if (!read.data) return <LoadingScreen title={title} read={read} />;
  const { customerName, customerPhone, plates, subscriptions, bookings, waitingFor } = read.data;
  if (!customerPhone) {
    return (
      <Screen title={title}>
        <Hero icon={IconErase} title={t("eraseCustomer.done")} />
      </Screen>
    );
  }

  async function askAndErase() {
    const confirmed = await confirmWarily({
      icon: IconErase,
      tone: "bad",
      title: t("eraseCustomer.question", { name: customerName }),
      lines: [t("eraseCustomer.final")],
      main: title,
    });
    if (confirmed) erase.mutate();
  }

  return (
    <Screen
      title={title}
      footer={
        waitingFor.length === 0 && (
          <>
            <Failure message={erase.error?.message} />
            <Button kind="danger" label={title} busy={erase.isPending} onPress={askAndErase} />
          </>
        )
      }
    >
      {waitingFor.length > 0 && (
        <Banner
          title={t("eraseCustomer.waits")}
          lines={waitingFor.map((blocker) => t(`eraseCustomer.waitsFor.${blocker}`))}
        />
      )}
      <Card>
        <Fact label={t("bookingForm.customer")} value={customerName} />
        <Fact label={t("bookingForm.customerPhone")} value={formatPhone(customerPhone)} />
        <Fact label={t("bookingForm.plate")} value={plates.map(formatPlate).join(", ")} />
        <Fact label={t("subscriptions.title")} value={String(subscriptions)} />
        <Fact label={t("bookings.title")} value={String(bookings)} />
      </Card>
      <Text>{t("eraseCustomer.effect")}</Text>
    </Screen>
  );
}
