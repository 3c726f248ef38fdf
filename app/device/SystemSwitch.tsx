import { Host, Switch } from "@expo/ui/jetpack-compose";
import type { ToggleProps } from "./Toggle";

export type SystemSwitchProps = Pick<ToggleProps, "value" | "colors">;

export default function SystemSwitch({ value, colors }: SystemSwitchProps) {
  return (
    <Host matchContents>
      <Switch
        value={value}
        colors={{
          checkedTrackColor: colors.on,
          checkedThumbColor: colors.thumb,
          uncheckedTrackColor: colors.off,
          uncheckedBorderColor: colors.off,
          uncheckedThumbColor: colors.thumb,
        }}
      />
    </Host>
  );
}
