import IconPaused from "@material-symbols/svg-400/rounded/pause_circle.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import type { Subscription } from "core/api/subscription";
import type { Pause } from "core/subscription/terms";
import { showToast } from "device/toast";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import { formatDates } from "utils/termsWords";

export default function PauseBanner({
  subscription,
  pause,
}: {
  subscription: Subscription;
  pause: Pause;
}) {
  const { t } = useTranslation("staff");
  const resume = useAction(async () => {
    const body = { from: pause.from, wholeCar: true, seenRev: subscription.rev };
    await write("POST /staff/subscriptions/{id}/resume", { params: { id: subscription.id }, body });
    showToast(t("pause.resumed"));
  });
  return (
    <Banner
      icon={IconPaused}
      title={t("subscription.pausedOn", { dates: formatDates(pause) })}
      lines={[resume.error?.message]}
    >
      <Button
        small
        kind="outline"
        label={t("pause.resume")}
        busy={resume.isPending}
        onPress={() => resume.mutate()}
      />
    </Banner>
  );
}
