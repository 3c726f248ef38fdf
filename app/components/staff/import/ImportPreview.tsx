import Banner from "components/Banner";
import { Card, Fact, Section } from "components/Layout";
import Row from "components/Row";
import Text from "components/Text";
import type { ImportResult } from "core/api/subscriptionImport";
import { formatPlate } from "core/plate";
import { useTranslation } from "react-i18next";
import { formatFullDate } from "utils/format";
import { formatWindow } from "utils/termsWords";

export default function ImportPreview({ result }: { result: ImportResult }) {
  const { t } = useTranslation("staff");
  const {
    problems,
    rowsWithProblems,
    changes,
    datesRead,
    timesRead,
    ignoredColumns,
    ignoredSheets,
  } = result;
  const unlisted = rowsWithProblems - new Set(problems.map(({ row }) => row)).size;
  return (
    <>
      <Card>
        {(["created", "updated", "unchanged", "rowsWithProblems", "newSites"] as const).map(
          (name) => (
            <Fact key={name} label={t(`import.count.${name}`)} value={String(result[name])} />
          ),
        )}
      </Card>
      {ignoredColumns.length > 0 && (
        <Banner title={t("import.ignoredColumns")} lines={[ignoredColumns.join(", ")]} />
      )}
      {ignoredSheets.length > 0 && (
        <Banner title={t("import.ignoredSheets")} lines={[ignoredSheets.join(", ")]} />
      )}
      {datesRead.length > 0 && (
        <Section title={t("import.readAs")}>
          <Card>
            {datesRead.map(({ text, date }) => (
              <Fact key={text} label={text} value={formatFullDate(date)} />
            ))}
            {timesRead.map(({ text, window }) => (
              <Fact key={text} label={text} value={formatWindow(window)} />
            ))}
          </Card>
        </Section>
      )}
      {changes.length > 0 && (
        <Section title={t("import.count.updated")}>
          <Card>
            {changes.map(({ row, plate, columns }) => (
              <Fact
                key={row}
                label={t("import.cell", { row, column: formatPlate(plate) })}
                value={columns.join(", ")}
              />
            ))}
            {result.updated > changes.length && (
              <Text quiet>{t("import.more", { number: result.updated - changes.length })}</Text>
            )}
          </Card>
        </Section>
      )}
      {problems.length > 0 && (
        <Section title={t("import.problems")}>
          {problems.map(({ row, column, message }, at) => (
            <Row key={at} title={t("import.cell", { row, column })} detail={message} />
          ))}
          {unlisted > 0 && <Text quiet>{t("import.more", { number: unlisted })}</Text>}
        </Section>
      )}
    </>
  );
}
