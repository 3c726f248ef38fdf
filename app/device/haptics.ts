import * as Haptics from "expo-haptics";

const PATTERNS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function vibrate(kind: keyof typeof PATTERNS): void {
  // A phone with no vibrator works all the same.
  PATTERNS[kind]().catch(() => {});
}
