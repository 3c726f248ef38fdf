import IconOverlap from "@material-symbols/svg-400/rounded/event_busy.svg";
import IconEnded from "@material-symbols/svg-400/rounded/schedule.svg";
import { useRecyclingState } from "@shopify/flash-list";
import Button from "components/Button";
import CheckRow from "components/CheckRow";
import Chip from "components/Chip";
import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { Offer } from "core/api/offer";
import { formatRupees } from "core/money";
import type { Run } from "core/runs";
import { starterText } from "core/starterPackages";
import type { LocalDate, Slot } from "core/time";
import { useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDistance, formatSlot, formatWhen } from "utils/format";
import { usePalette } from "utils/theme";

interface Props {
  run: Run;
  today: LocalDate;
  /** The accepted job that this run overlaps. */
  clash?: Slot;
  busy: boolean;
  disabled: boolean;
  onAccept(offers: Offer[]): void;
}

export default function OfferCard({ run, today, clash, busy, disabled, onAccept }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { warn } = usePalette();
  // Null until the run is opened. A car that joins it later is then not taken unseen.
  const [picked, setPicked] = useRecyclingState<string[] | null>(null, [run.key]);
  const { offers } = run;
  const chosen = offers.filter(({ id }) => picked?.includes(id) ?? true);
  const pay = formatRupees(chosen.reduce((sum, offer) => sum + offer.payoutAmountPaise, 0));
  const packages = [
    ...new Set(offers.map(({ packageName }) => starterText(packageName, language))),
  ];
  const isRun = offers.length > 1;
  // The server rounds to 100 m, so that an offer does not give the address away.
  const { distanceKm } = offers[0];
  const distance = distanceKm
    ? t("offers.away", { distance: formatDistance(distanceKm * 1000) })
    : t("offers.veryNear");
  const pick = (id: string, wanted: boolean) =>
    setPicked((ids) => [...(ids ?? []).filter((one) => one !== id), ...(wanted ? [id] : [])]);

  return (
    <Card role="group" aria-label={`${pay}, ${distance}`} style={styles.card}>
      <Line spread>
        <Text kind="title">{pay}</Text>
        <Text kind="strong">{distance}</Text>
      </Line>
      {isRun && <Text kind="heading">{t("offers.cars", { count: offers.length })}</Text>}
      {/* The list is by distance, so another day's job sits among today's. */}
      <Text kind="heading" color={run.date === today ? undefined : warn.ink}>
        {formatWhen(run, today)}
      </Text>
      <Text quiet>{packages.join(", ")}</Text>
      {clash && (
        <Chip
          icon={IconOverlap}
          tone="warn"
          label={t("offers.overlaps", { slot: formatSlot(clash) })}
        />
      )}
      {run.snag === "ended" && (
        <Chip icon={IconEnded} tone="warn" label={t("offers.ended", { count: offers.length })} />
      )}
      {picked &&
        offers.map((offer) => (
          <CheckRow
            key={offer.id}
            label={[
              formatSlot(offer),
              ...(packages.length > 1 ? [starterText(offer.packageName, language)] : []),
            ].join("\n")}
            checked={picked.includes(offer.id)}
            onChange={(wanted) => pick(offer.id, wanted)}
          >
            <Text>{formatRupees(offer.payoutAmountPaise)}</Text>
          </CheckRow>
        ))}
      <Button
        label={isRun ? t("offers.acceptCars", { count: chosen.length }) : t("offers.accept")}
        busy={busy}
        disabled={!busy && (disabled || clash !== undefined || chosen.length === 0)}
        onPress={() => onAccept(chosen)}
        style={styles.accept}
      />
      {isRun && !picked && !clash && (
        <Button
          kind="bare"
          small
          label={t("offers.pick")}
          onPress={() => setPicked(offers.map(({ id }) => id))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, accept: { marginTop: 8 } });
