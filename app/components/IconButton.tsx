import type { Glyph } from "types";
import type { Tone } from "utils/theme";
import { SIZE } from "utils/theme";
import { IconDisc } from "./Icon";
import Tappable from "./Tappable";

interface Props {
  icon: Glyph;
  label: string;
  onPress(): void;
  tone?: Tone;
}

export default function IconButton({ icon, label, onPress, tone = "plain" }: Props) {
  return (
    <Tappable aria-label={label} onPress={onPress}>
      <IconDisc of={icon} size={SIZE.target} tone={tone} />
    </Tappable>
  );
}
