import IconDecline from "@material-symbols/svg-400/rounded/block.svg";
import IconNoRoom from "@material-symbols/svg-400/rounded/event_busy.svg";
import Button from "components/Button";
import Chip from "components/Chip";
import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { RegularCar } from "core/api/regularCar";
import { summariesOf } from "core/subscription/summary";
import { useAnswer } from "hooks/regularCars/useAnswer";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { confirm } from "state/confirm";
import { useOnline } from "state/session";
import ProposalTerms from "./ProposalTerms";

interface Props {
  cars: RegularCar[];
  title?: string;
  /** Leads to where the cars can be answered for in parts. */
  onPick?(): void;
}

export default function ProposalCard({ cars, title, onPick }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const answer = useAnswer();
  const count = cars.length;
  const misfits = cars.filter(({ slot }) => !slot).length;
  const note = [t("regularCars.freedom")];
  if (cars[0]?.distanceKm === null) note.push(t("regularCars.noDistance"));

  async function decline() {
    const question = {
      title: t("regularCars.declineQuestion", { count }),
      main: t("regularCars.decline"),
    };
    if (await confirm({ icon: IconDecline, lines: [t("regularCars.declineText")], ...question })) {
      answer.mutate({ cars, accept: false });
    }
  }

  return (
    <Card role="group" aria-label={title ?? t("regularCars.atOnePlace", { count })}>
      {title && (
        <Text kind="strong" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {summariesOf(cars).map((summary) => (
        <ProposalTerms key={summary.cars[0]!.subscriptionId} summary={summary} />
      ))}
      {misfits > 0 && (
        <Chip icon={IconNoRoom} tone="warn" label={t("regularCars.doNotFit", { count: misfits })} />
      )}
      <Text quiet>{online ? note.join(" ") : t("offers.needsSignal")}</Text>
      <Line>
        <Button
          kind="outline"
          label={t("regularCars.decline")}
          disabled={!online}
          onPress={decline}
          style={styles.half}
        />
        <Button
          label={t("offers.accept")}
          busy={answer.isPending}
          disabled={!online}
          onPress={() => answer.mutate({ cars, accept: true })}
          style={styles.half}
        />
      </Line>
      {onPick && <Button small kind="bare" label={t("offers.pick")} onPress={onPick} />}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
