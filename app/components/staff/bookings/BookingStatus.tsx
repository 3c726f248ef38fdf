import IconFlag from "@material-symbols/svg-400/rounded/flag.svg";
import IconReport from "@material-symbols/svg-400/rounded/report.svg";
import Chip from "components/Chip";
import { Line } from "components/Layout";
import StatusChip from "components/StatusChip";
import type { Booking } from "core/api/booking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { presetWords } from "utils/flagWords";

interface Props {
  booking: Booking;
  children?: ReactNode;
}

export default function BookingStatus({ booking: { status, flags, cannotDo }, children }: Props) {
  const { t } = useTranslation("staff");
  return (
    <Line style={styles.chips}>
      {cannotDo ? (
        <Chip
          icon={IconReport}
          tone="bad"
          label={cannotDo.preset ? presetWords(cannotDo.preset) : t("booking.reported")}
        />
      ) : (
        <StatusChip status={status} />
      )}
      {flags.length > 0 && <Chip icon={IconFlag} tone="warn" label={t("flags.flagged")} />}
      {children}
    </Line>
  );
}

const styles = StyleSheet.create({ chips: { maxWidth: "100%" } });
