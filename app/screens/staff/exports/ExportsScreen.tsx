import Choices from "components/Choices";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import { Section } from "components/Layout";
import Text from "components/Text";
import { exportFileName, type ExportName, EXPORTS, type SheetFormat } from "core/api/exports";
import { api } from "core/api/request";
import { exportForm } from "core/schemas/exports";
import { addDays, type LocalDate, monthStart, weekStart } from "core/time";
import { typeDate } from "core/typed/date";
import { useForm } from "hooks/useForm";
import { useToday } from "hooks/useNow";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { download } from "state/download";
import { echoDate } from "utils/typed";

const FORMATS: { value: SheetFormat; label: string }[] = [
  { value: "xlsx", label: "Excel" },
  { value: "csv", label: "CSV" },
];

function periodsOn(today: LocalDate) {
  const upTo = (last: LocalDate, startOf: typeof weekStart) => ({
    from: typeDate(startOf(last)),
    to: typeDate(last),
  });
  return [
    { name: "lastMonth", ...upTo(addDays(monthStart(today), -1), monthStart) },
    { name: "thisMonth", ...upTo(today, monthStart) },
    { name: "lastWeek", ...upTo(addDays(weekStart(today), -1), weekStart) },
    { name: "thisWeek", ...upTo(today, weekStart) },
  ] as const;
}

export default function ExportsScreen() {
  const { t } = useTranslation("staff");
  const [name, setName] = useState<ExportName>("totals");
  const periods = periodsOn(useToday());
  const form = useForm({
    schema: exportForm,
    initial: { from: periods[0].from, to: periods[0].to, format: "xlsx" as SheetFormat },
    submit: (query) =>
      download(
        api(`GET /staff/exports/${name}`, { query }),
        `${exportFileName(name, query)}.${query.format}`,
      ),
  });
  const { from, to, format } = form.values;

  return (
    // Nothing here is lost by leaving.
    <FormScreen
      form={{ ...form, dirty: false }}
      exit="back"
      title={t("exports.title")}
      submitLabel={t("exports.download")}
    >
      <Choices
        label={t("exports.what")}
        options={EXPORTS.map((value) => ({ value, label: t(`exports.name.${value}`) }))}
        chosen={name}
        onChoose={setName}
      />
      <Text quiet>{t(`exports.about.${name}`)}</Text>
      <Section title={t("exports.dates")}>
        <Choices
          label={t("exports.dates")}
          options={periods.map((period, value) => ({
            value,
            label: t(`exports.period.${period.name}`),
          }))}
          chosen={periods.findIndex((period) => period.from === from && period.to === to)}
          onChoose={(at) => {
            form.set("from", periods[at]!.from);
            form.set("to", periods[at]!.to);
          }}
        />
        <Field label={t("exports.from")} hint={echoDate(from)} {...form.field("from")} />
        <Field label={t("exports.to")} hint={echoDate(to)} {...form.field("to")} />
      </Section>
      <Section title={t("exports.format")}>
        <Choices
          label={t("exports.format")}
          options={FORMATS}
          chosen={format}
          onChoose={(value) => form.set("format", value)}
        />
      </Section>
    </FormScreen>
  );
}
