import IconWallet from "@material-symbols/svg-400/rounded/account_balance_wallet.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Row from "components/Row";
import RecordScreen from "components/staff/partners/RecordScreen";
import Text from "components/Text";
import type { WalletEntry } from "core/api/wallet";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { formatInstant } from "utils/format";
import { joined } from "utils/joined";

const signed = ({ amountPaise }: WalletEntry) =>
  (amountPaise > 0 ? "+" : "") + formatRupees(amountPaise);

export default function PartnerWalletScreen({ route, navigation }: ScreenProps<"PartnerWallet">) {
  const { t } = useTranslation("staff");
  const { partnerId } = route.params;
  const pages = usePages("GET /staff/partners/{id}/wallet-entries", { params: { id: partnerId } });

  function titleOf({ type, amountPaise, plate }: WalletEntry) {
    const kind = type === "payout" && amountPaise > 0 ? "reversal" : type;
    return joined(t(`partner.entry.${kind}`), plate && formatPlate(plate));
  }

  function open({ bookingId, payoutId }: WalletEntry) {
    if (bookingId) navigation.navigate("Booking", { bookingId });
    else if (payoutId) navigation.navigate("Payout", { payoutId });
  }

  return (
    <RecordScreen partnerId={partnerId} title={t("partner.wallet")}>
      <PagedList
        pages={pages}
        keyOf={(entry) => entry.id}
        onOpen={open}
        columns={[
          { title: t("partner.columns.entry"), cell: titleOf, flex: 2 },
          {
            title: t("partner.columns.when"),
            cell: (entry) => formatInstant(entry.createdAt),
            flex: 2,
          },
          { title: t("partner.columns.amount"), cell: signed },
          { title: t("shared.note"), cell: (entry) => entry.note, flex: 3 },
        ]}
        render={(entry) => (
          <Row
            title={titleOf(entry)}
            value={signed(entry)}
            detail={formatInstant(entry.createdAt)}
            onPress={() => open(entry)}
          >
            {entry.note ? <Text>{entry.note}</Text> : null}
          </Row>
        )}
        empty={<Hero icon={IconWallet} title={t("partner.noEntries")} />}
      />
    </RecordScreen>
  );
}
