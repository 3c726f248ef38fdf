import IconPastWindow from "@material-symbols/svg-400/rounded/error.svg";
import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import CheckRow from "components/CheckRow";
import Icon from "components/Icon";
import { Line } from "components/Layout";
import Screen from "components/Screen";
import Text from "components/Text";
import type { Booking, MovePlan } from "core/api/booking";
import type { StaffPartner } from "core/api/partner";
import { isNotBegun } from "core/bookingFields";
import { groupBy } from "core/groupBy";
import { isPastWindow, seenMove } from "core/moveCars";
import { formatPhone } from "core/phone";
import { formatPlate } from "core/plate";
import { useMovePlan } from "hooks/staff/day/useMovePlan";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useAction } from "hooks/useAction";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import { bayWords } from "utils/bookingWords";
import { presetWords } from "utils/flagWords";
import { formatSlot, formatTime } from "utils/format";
import { joined } from "utils/joined";
import { lastHeardWords } from "utils/lastHeard";
import { nameOf } from "utils/staffWords";
import { usePalette } from "utils/theme";

interface Props {
  cars: Booking[];
  to: StaffPartner;
  onChooseAnother(): void;
}

export default function MovePreview({ cars, to, onChooseAnother }: Props) {
  const { t } = useTranslation(["staff", "app"]);
  const { bad } = usePalette();
  const send = useSendAndClose();
  // A car that was begun or reported stays with its partner unless staff tick it.
  const [chosen, setChosen] = useState(() =>
    cars.filter((car) => isNotBegun(car) && !car.cannotDo).map(({ id }) => id),
  );
  const bookingIds = cars.map(({ id }) => id).filter((id) => chosen.includes(id));
  const count = bookingIds.length;
  const plan = useMovePlan(to.id, bookingIds);
  const shown = count > 0 && !plan.isFetching && !plan.error ? plan.data : undefined;
  const holders = groupBy(cars, ({ partnerId }) => partnerId);
  holders.delete(null);
  const name = to.fullName;
  const moves = plan.data?.moves.filter(({ bookingId }) => chosen.includes(bookingId)) ?? [];
  const pastWindow = moves.filter(isPastWindow).map(({ bookingId }) => bookingId);

  const move = useAction(async (agreed: MovePlan) => {
    // The rows show the cars as they were read, which may be earlier than the plan.
    const seen = agreed.moves.map((each) =>
      seenMove({ ...each, before: cars.find(({ id }) => id === each.bookingId) ?? each.before }),
    );
    const body = { partnerId: to.id, bookingIds, seenPlan: { at: agreed.at, moves: seen } };
    try {
      await send(write("POST /staff/bookings/move", { body }), t("moveCars.done", { count, name }));
    } catch (error) {
      void plan.refetch();
      throw error;
    }
  });

  function labelOf({ id, plate, bay, status, cannotDo, ...slot }: Booking) {
    const moved = moves.find(({ bookingId }) => bookingId === id);
    const [was, now] = [formatSlot(slot), formatSlot(moved ?? slot)];
    const state = cannotDo?.preset
      ? presetWords(cannotDo.preset)
      : !isNotBegun({ status }) && t(`app:status.${status}`);
    const time = was === now ? now : t("moveCars.newTime", { now, was });
    const tooLate =
      moved && isPastWindow(moved) && t("moveCars.wantedBy", { time: formatTime(moved.windowEnd) });
    return [joined(formatPlate(plate), bayWords(bay), state), time, tooLate]
      .filter(Boolean)
      .join("\n");
  }

  return (
    <Screen
      noKeyboard
      exit="close"
      title={t("moveCars.title")}
      footer={
        <>
          <Failure message={(plan.error ?? move.error)?.message} />
          <Button
            label={t("moveCars.submit", { count })}
            busy={plan.isFetching || move.isPending}
            disabled={count === 0}
            onPress={() => (shown ? move.mutate(shown) : plan.refetch())}
          />
        </>
      }
    >
      <Line spread>
        <Text kind="heading">{t("moveCars.to", { name })}</Text>
        <Text quiet>{formatPhone(to.phone)}</Text>
        <Button small kind="outline" label={t("moveCars.another")} onPress={onChooseAnother} />
      </Line>
      {[...holders].map(([partnerId, [car]]) => (
        <Banner
          key={partnerId}
          title={t("moveCars.loses", { name: nameOf(car!.partnerName) })}
          lines={[lastHeardWords(car!.partnerLastHeardAt)]}
        />
      ))}
      {pastWindow.length > 0 && (
        <Banner
          tone="bad"
          title={t("moveCars.pastWindow", { count: pastWindow.length })}
          lines={[t("moveCars.pastWindowText")]}
        />
      )}
      {cars.map((car) => (
        <CheckRow
          key={car.id}
          label={labelOf(car)}
          checked={chosen.includes(car.id)}
          onChange={(on) =>
            setChosen((ids) => (on ? [...ids, car.id] : ids.filter((id) => id !== car.id)))
          }
        >
          {pastWindow.includes(car.id) && <Icon of={IconPastWindow} color={bad.ink} />}
        </CheckRow>
      ))}
    </Screen>
  );
}
