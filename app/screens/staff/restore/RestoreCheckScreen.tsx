import IconDone from "@material-symbols/svg-400/rounded/check_circle.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import CheckRow from "components/CheckRow";
import Hero from "components/Hero";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useAction } from "hooks/useAction";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import { formatInstant } from "utils/format";

const CHECKS = ["payouts", "staff", "partners", "deletions", "bookings", "flags"] as const;

export default function RestoreCheckScreen() {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const read = useRead("GET /staff/restore");
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const confirm = useAction(async () => {
    if (!CHECKS.every((check) => ticks[check])) throw new Error(t("restore.tickAll"));
    await send(write("POST /staff/restore/checked"), t("restore.confirmed"));
  });
  const title = t("restore.title");
  if (!read.data) return <LoadingScreen title={title} read={read} />;
  const restore = read.data.unchecked;
  if (!restore) {
    return (
      <Screen title={title}>
        <Hero icon={IconDone} title={t("restore.nothing")} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Failure message={confirm.error?.message} />
      <Button
        label={t("restore.confirm")}
        busy={confirm.isPending}
        onPress={() => confirm.mutate()}
      />
    </>
  );
  return (
    <Screen noKeyboard title={title} footer={footer}>
      <Text>
        {t("restore.lost", {
          backupAt: formatInstant(restore.backupAt),
          restoredAt: formatInstant(restore.restoredAt),
        })}
      </Text>
      {CHECKS.map((check) => (
        <CheckRow
          key={check}
          label={t(`restore.checks.${check}`)}
          checked={!!ticks[check]}
          onChange={(checked) => setTicks({ ...ticks, [check]: checked })}
        />
      ))}
    </Screen>
  );
}
