import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

const HAPTIC_EFFECTS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // The promise rejects on a device without a vibration motor.
  void Promise.allSettled([HAPTIC_EFFECTS[effect]()]);
}
