import IconErased from "@material-symbols/svg-400/rounded/delete.svg";
import IconOther from "@material-symbols/svg-400/rounded/event_repeat.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import Hero from "components/Hero";
import { Line } from "components/Layout";
import Plate from "components/Plate";
import Row from "components/Row";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import ComingDates from "components/staff/subscriptions/ComingDates";
import PastDays from "components/staff/subscriptions/PastDays";
import PauseBanner from "components/staff/subscriptions/PauseBanner";
import SubscriptionChip from "components/staff/subscriptions/SubscriptionChip";
import SubscriptionFacts from "components/staff/subscriptions/SubscriptionFacts";
import Text from "components/Text";
import { endsBefore } from "core/subscription/dates";
import { useSubscription } from "hooks/staff/subscriptions/useSubscription";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { formatSchedule } from "utils/termsWords";
import { packageOf } from "utils/subscriptionWords";

export default function SubscriptionScreen({ route, navigation }: ScreenProps<"Subscription">) {
  const { t } = useTranslation("staff");
  const { id } = route.params;
  const today = useToday();
  const read = useSubscription(id);
  const subscription = read.data;
  const title = t("subscription.title");
  if (!subscription) return <LoadingScreen title={title} read={read} />;
  if (subscription.erased) {
    return (
      <Screen title={title}>
        <Hero icon={IconErased} tone="plain" title={t("eraseCustomer.done")} />
      </Screen>
    );
  }
  const isOver = endsBefore(subscription, today);
  const open = (screen: "EditSubscription" | "PauseSubscription" | "StopSubscription") => () =>
    navigation.navigate(screen, { id });

  return (
    <Screen noKeyboard title={title}>
      <Line spread>
        <Plate small plate={subscription.plate} />
        <SubscriptionChip status={subscription.status} />
      </Line>
      <Text kind="heading">{`${packageOf(subscription)}\n${formatSchedule(subscription)}`}</Text>
      <Line>
        <Button
          small
          kind="outline"
          label={t("subscription.edit")}
          onPress={open("EditSubscription")}
        />
        {!isOver && (
          <>
            <Button
              small
              kind="outline"
              label={t("pause.title")}
              onPress={open("PauseSubscription")}
            />
            <Button small kind="danger" label={t("stop.open")} onPress={open("StopSubscription")} />
          </>
        )}
        {(isOver || subscription.status === "stopped") && (
          <Button
            small
            kind="danger"
            label={t("eraseCustomer.title")}
            onPress={() => navigation.navigate("EraseCustomer", { subscriptionId: id })}
          />
        )}
      </Line>
      {subscription.pauses
        .filter(({ to }) => to >= today && !isOver)
        .map((pause) => (
          <PauseBanner key={pause.from} subscription={subscription} pause={pause} />
        ))}
      {!subscription.fits && (
        <Banner title={t("subscription.noRoom")} lines={[t("subscription.noRoomText")]} />
      )}
      <SubscriptionFacts subscription={subscription} />
      {subscription.sameCar.map((other) => (
        <Row
          key={other.id}
          icon={IconOther}
          tone="plain"
          title={packageOf(other)}
          detail={t("subscription.sameCar")}
          onPress={() => navigation.push("Subscription", { id: other.id })}
        />
      ))}
      <ComingDates dates={subscription.comingDates} />
      <PastDays id={id} />
    </Screen>
  );
}
