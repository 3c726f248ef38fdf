import { Host, Toggle } from "@expo/ui/swift-ui";
import { labelsHidden, tint } from "@expo/ui/swift-ui/modifiers";
import type { SystemSwitchProps } from "./SystemSwitch";

export default function SystemSwitch({ value, colors }: SystemSwitchProps) {
  return (
    <Host matchContents ignoreSafeArea="all">
      <Toggle isOn={value} modifiers={[labelsHidden(), tint(colors.on)]} />
    </Host>
  );
}
