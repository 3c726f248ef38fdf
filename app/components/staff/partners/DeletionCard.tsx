import IconDone from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconDelete from "@material-symbols/svg-400/rounded/delete.svg";
import IconReceived from "@material-symbols/svg-400/rounded/schedule.svg";
import IconWorking from "@material-symbols/svg-400/rounded/sync.svg";
import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import Chip, { type ChipLook } from "components/Chip";
import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { StaffDeletionRequest } from "core/api/partner";
import { formatPhone } from "core/phone";
import { useAction } from "hooks/useAction";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { confirmWarily } from "state/confirm";
import { write } from "state/write";
import { formatInstant } from "utils/format";
import { joined } from "utils/joined";
import { nameOf } from "utils/staffWords";

type Status = StaffDeletionRequest["status"];

const LOOKS: Record<Status, ChipLook> = {
  received: { icon: IconReceived, tone: "plain" },
  in_progress: { icon: IconWorking, tone: "warn" },
  done: { icon: IconDone, tone: "good" },
};

export default function DeletionCard({ request }: { request: StaffDeletionRequest }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const { id, partnerId, status, waitingFor } = request;
  const name = status === "done" ? t("partners.deleted") : nameOf(request.partnerName);

  const confirmErasing = () =>
    confirmWarily({
      icon: IconDelete,
      tone: "bad",
      title: t("deletions.question", { name }),
      lines: [t("deletions.erases"), t("deletions.keeps"), t("deletions.final")],
      main: t("deletions.erase"),
    });

  const move = useAction(async (to: Status) => {
    if (to === "done" && waitingFor.length) throw new Error(t("deletions.blocked"));
    if (to === "done" && !(await confirmErasing())) return;
    await write("POST /staff/deletion-requests/{id}/status", {
      params: { id },
      body: { status: to, seenStatus: status },
    });
  });
  const step = (to: "in_progress" | "done") => ({
    label: t(`deletions.mark.${to}`),
    busy: move.isPending && move.variables === to,
    onPress: () => move.mutate(to),
  });

  return (
    <Card role="article" aria-label={name}>
      <Line spread>
        <Text kind="heading">{name}</Text>
        <Chip {...LOOKS[status]} label={t(`deletions.status.${status}`)} />
      </Line>
      <Text quiet>
        {joined(formatPhone(request.partnerPhone), formatInstant(request.createdAt))}
      </Text>
      <Failure message={move.error?.message} />
      {status !== "done" && (
        <>
          {waitingFor.length > 0 && (
            <Banner
              title={t("deletions.waitsFor")}
              lines={waitingFor.map((blocker) => t(`deletions.blocker.${blocker}`))}
            />
          )}
          <Line>
            <Button
              small
              kind="outline"
              label={t("shared.openPartner")}
              onPress={() => navigation.navigate("Partner", { partnerId })}
            />
            {status === "received" && <Button small kind="outline" {...step("in_progress")} />}
            <Button small kind="danger" {...step("done")} />
          </Line>
        </>
      )}
    </Card>
  );
}
