import IconDone from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconDownload from "@material-symbols/svg-400/rounded/download.svg";
import IconImport from "@material-symbols/svg-400/rounded/upload_file.svg";
import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import Hero from "components/Hero";
import { Line } from "components/Layout";
import Screen from "components/Screen";
import ImportPreview from "components/staff/import/ImportPreview";
import Text from "components/Text";
import { api } from "core/api/request";
import { useImport } from "hooks/staff/import/useImport";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { download } from "state/download";
import type { ScreenProps } from "types";

export default function ImportSubscriptionsScreen({
  navigation,
}: ScreenProps<"ImportSubscriptions">) {
  const { t } = useTranslation(["staff", "app"]);
  const { sheet, choose, preview, commit } = useImport();
  const template = useAction(() =>
    download(api("GET /staff/subscriptions/template"), "subscriptions.xlsx"),
  );
  const title = t("import.title");

  if (!sheet) {
    return (
      <Screen
        noKeyboard
        title={title}
        footer={<Button label={t("import.choose")} busy={preview.isPending} onPress={choose} />}
      >
        <Failure message={(preview.error ?? template.error)?.message} />
        <Hero icon={IconImport} title={t("import.lead")} text={t("import.leadText")}>
          <Button
            small
            kind="outline"
            icon={IconDownload}
            label={t("import.template")}
            busy={template.isPending}
            onPress={() => template.mutate()}
          />
        </Hero>
        <Text quiet>{t("import.example")}</Text>
      </Screen>
    );
  }

  const { stored, created, updated, rowsWithProblems } = sheet.result;
  const count = created + updated;
  const label = rowsWithProblems
    ? t("import.commitSome", { count, skipped: rowsWithProblems })
    : t("import.commit", { count });
  return (
    <Screen
      noKeyboard
      title={title}
      footer={
        stored || count === 0 ? (
          <Button label={t("import.finish")} onPress={() => navigation.popTo("Subscriptions")} />
        ) : (
          <>
            <Failure message={commit.error?.message} />
            <Button label={label} busy={commit.isPending} onPress={() => commit.mutate(sheet)} />
          </>
        )
      }
    >
      {stored ? (
        <Banner
          alert
          icon={IconDone}
          tone="good"
          title={t("import.done", { count })}
          lines={[t("import.doneText")]}
        />
      ) : (
        <Text quiet>{t(count > 0 ? "import.notStored" : "import.nothing")}</Text>
      )}
      <Line spread>
        <Text kind="strong">{sheet.name}</Text>
        <Button
          small
          kind="outline"
          label={t("import.chooseAgain")}
          disabled={commit.isPending}
          onPress={choose}
        />
      </Line>
      <ImportPreview result={sheet.result} />
    </Screen>
  );
}
