import { Card, Section } from "components/Layout";
import { Loading } from "components/ReadState";
import Text from "components/Text";
import type { HistoryEntry } from "core/api/history";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import HistoryLine from "./HistoryLine";
import ShowEarlier from "./ShowEarlier";

type Props = { partnerId: string } | { bookingId: string } | { payoutId: string };

/** What staff have done to one record, newest first. */
export default function History(record: Props) {
  const { t } = useTranslation("staff");
  const { read, items } = usePages("GET /staff/history", { query: record });
  function aboutOf({ plate, partnerName }: HistoryEntry) {
    if ("partnerId" in record) return plate;
    return "bookingId" in record ? partnerName : null;
  }
  return (
    <Section title={t("history.title")}>
      {!items && (read.error ? <Text quiet>{read.error.message}</Text> : <Loading />)}
      {items?.length === 0 && <Text quiet>{t("history.none")}</Text>}
      {!!items?.length && (
        <Card role="list">
          {items.map((entry) => (
            <HistoryLine key={entry.id} entry={entry} about={aboutOf(entry)} />
          ))}
        </Card>
      )}
      <ShowEarlier read={read} />
    </Section>
  );
}
