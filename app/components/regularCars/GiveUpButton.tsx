import IconGiveUp from "@material-symbols/svg-400/rounded/block.svg";
import Button from "components/Button";
import type { RegularCar } from "core/api/regularCar";
import { useAnswer } from "hooks/regularCars/useAnswer";
import { useTranslation } from "react-i18next";
import { confirmWarily } from "state/confirm";

interface Props {
  cars: RegularCar[];
  label: string;
  /** What is being given up, such as a plate. */
  name: string;
}

export default function GiveUpButton({ cars, label, name }: Props) {
  const { t } = useTranslation();
  const answer = useAnswer();

  async function giveUp() {
    const confirmed = await confirmWarily({
      icon: IconGiveUp,
      tone: "warn",
      title: t("regularCars.giveUpQuestion", { name }),
      lines: [t("regularCars.giveUpText"), t("regularCars.noFee")],
      main: t("regularCars.giveUp"),
    });
    if (confirmed) answer.mutate({ cars, accept: false });
  }

  return (
    <Button
      small
      kind="bare"
      label={label}
      spoken={`${label}: ${name}`}
      busy={answer.isPending}
      onPress={giveUp}
    />
  );
}
