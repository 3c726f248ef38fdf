import IconDelete from "@material-symbols/svg-400/rounded/delete.svg";
import IconWaiting from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import Hero from "components/Hero";
import ReadState from "components/ReadState";
import Screen from "components/Screen";
import Text from "components/Text";
import { useDeletionRequest } from "hooks/account/useDeletionRequest";
import { useNotice } from "hooks/account/useNotice";
import { useTranslation } from "react-i18next";
import { ask } from "state/prompt";
import { formatInstant } from "utils/format";

export default function DeletionScreen() {
  const { t } = useTranslation();
  const { read, send, request } = useDeletionRequest();
  // The first line says how to get here.
  const terms = useNotice("dataUse")
    .sections.find(({ id }) => id === "deletion")
    ?.lines.slice(1);

  async function confirm() {
    const answer = await ask({
      icon: IconDelete,
      tone: "bad",
      title: t("deletion.confirmTitle"),
      lines: [t("deletion.confirmText")],
      main: t("deletion.keep"),
      other: t("deletion.confirm"),
    });
    if (answer === "other") send.mutate();
  }

  const footer = read.data && !request && (
    <>
      <Failure message={send.error?.message} />
      <Button kind="danger" label={t("deletion.request")} busy={send.isPending} onPress={confirm} />
    </>
  );
  return (
    <Screen title={t("deletion.title")} footer={footer}>
      {request ? (
        <Hero
          icon={IconWaiting}
          tone="warn"
          title={t(`deletion.${request.status}`)}
          text={t("deletion.askedOn", { when: formatInstant(request.createdAt) })}
        />
      ) : read.data ? (
        <Hero icon={IconDelete} tone="plain" title={t("deletion.intro")} />
      ) : (
        <ReadState read={read} />
      )}
      {request && request.waitingFor.length > 0 && (
        <Banner
          title={t("deletion.waitingFor")}
          lines={request.waitingFor.map((blocker) => t(`deletion.blockers.${blocker}`))}
        />
      )}
      {terms?.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </Screen>
  );
}
