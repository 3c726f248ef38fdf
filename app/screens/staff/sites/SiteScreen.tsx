import { Failure } from "components/Banner";
import Button from "components/Button";
import CheckRow from "components/CheckRow";
import { Line, Section } from "components/Layout";
import ReadState from "components/ReadState";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import MapsButton from "components/staff/MapsButton";
import PartnerField from "components/staff/subscriptions/PartnerField";
import Text from "components/Text";
import type { Subscription } from "core/api/subscription";
import { formatPlate } from "core/plate";
import { inWorkOrder } from "core/subscription/slots";
import { countCars, isWithPartner } from "core/subscription/terms";
import { useProposal } from "hooks/staff/subscriptions/useProposal";
import { useAllPages } from "hooks/useAllPages";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { joined } from "utils/joined";
import { formatSchedule } from "utils/termsWords";
import { packageOf, partnerOf } from "utils/subscriptionWords";

const labelOf = (car: Subscription) =>
  [
    joined(car.bay, formatPlate(car.plate)),
    joined(packageOf(car), formatSchedule(car)),
    partnerOf(car),
  ].join("\n");

export default function SiteScreen({ route, navigation }: ScreenProps<"Site">) {
  const { t } = useTranslation("staff");
  const { id } = route.params;
  const read = useRead("GET /staff/sites/{id}", { params: { id } });
  const listed = useAllPages("GET /staff/subscriptions", {
    query: { siteId: id, only: "current" },
  });
  const { cars: chosen, setCars, partner, setPartner, send } = useProposal();
  const site = read.data;
  if (!site) return <LoadingScreen title={t("sites.title")} read={read} />;
  const cars = inWorkOrder(listed.items ?? []);
  const small = (label: string, onPress: () => void) => (
    <Button small kind="outline" label={label} onPress={onPress} />
  );
  const isRemoval = !partner && chosen.some((car) => car.partnerId);

  return (
    <Screen
      title={site.name}
      footer={
        cars.length > 0 && (
          <>
            <Failure message={send.error?.message} />
            <Button
              label={t(isRemoval ? "site.remove" : "site.propose", { count: countCars(chosen) })}
              busy={send.isPending}
              onPress={() => send.mutate()}
            />
          </>
        )
      }
    >
      <Text selectable>{site.address}</Text>
      <Line>
        {small(t("sites.edit"), () => navigation.navigate("EditSite", { id }))}
        {small(t("subscriptions.new"), () =>
          navigation.navigate("EditSubscription", { siteId: id }),
        )}
        <MapsButton point={site} />
      </Line>
      {!listed.items && <ReadState read={listed.read} />}
      {listed.items?.length === 0 && <Text quiet>{t("site.noCars")}</Text>}
      {cars.length > 0 && (
        <Section title={t("site.handOut")}>
          <PartnerField chosen={partner} onChoose={setPartner} />
          <Line>
            {small(t("site.chooseFree"), () => setCars(cars.filter((car) => !isWithPartner(car))))}
            {chosen.length > 0
              ? small(t("site.chooseNone"), () => setCars([]))
              : small(t("site.chooseAll"), () => setCars(cars))}
          </Line>
          {cars.map((car) => (
            <CheckRow
              key={car.id}
              label={labelOf(car)}
              checked={chosen.some((each) => each.id === car.id)}
              onChange={(checked) =>
                setCars((all) => [
                  ...all.filter((each) => each.id !== car.id),
                  ...(checked ? [car] : []),
                ])
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
