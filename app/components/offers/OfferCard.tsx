import IconOverlap from "@material-symbols/svg-400/rounded/event_busy.svg";
import Button from "components/Button";
import Chip from "components/Chip";
import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { Offer } from "core/api/offer";
import { formatRupees } from "core/money";
import { starterText } from "core/starterPackages";
import type { LocalDate, Slot } from "core/time";
import { useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";
import { formatDistance, formatSlot, formatWhen } from "utils/format";
import { usePalette } from "utils/theme";

interface Props {
  offer: Offer;
  today: LocalDate;
  /** The accepted job that this one overlaps. */
  clash?: Slot;
  busy: boolean;
  disabled: boolean;
  onAccept(): void;
}

export default function OfferCard({ offer, today, clash, busy, disabled, onAccept }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { warn } = usePalette();
  // The server rounds to 100 m, so that an offer does not give the address away.
  const distance = offer.distanceKm
    ? t("offers.away", { distance: formatDistance(offer.distanceKm * 1000) })
    : t("offers.veryNear");
  return (
    <Card
      role="group"
      aria-label={`${formatRupees(offer.payoutAmountPaise)}, ${distance}`}
      style={{ gap: 4 }}
    >
      <Line spread>
        <Text kind="title">{formatRupees(offer.payoutAmountPaise)}</Text>
        <Text kind="strong">{distance}</Text>
      </Line>
      {/* The list is by distance, so another day's job sits among today's. */}
      <Text kind="heading" color={offer.date === today ? undefined : warn.ink}>
        {formatWhen(offer, today)}
      </Text>
      <Text quiet>{starterText(offer.packageName, language)}</Text>
      {clash && (
        <Chip
          icon={IconOverlap}
          tone="warn"
          label={t("offers.overlaps", { slot: formatSlot(clash) })}
        />
      )}
      <Button
        label={t("offers.accept")}
        busy={busy}
        disabled={!busy && (disabled || clash !== undefined)}
        onPress={onAccept}
        style={{ marginTop: 8 }}
      />
    </Card>
  );
}
