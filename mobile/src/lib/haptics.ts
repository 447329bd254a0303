import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import { ignoreError } from "./tasks";

const HAPTIC_EFFECTS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // The promise rejects on a device without a vibration motor.
  HAPTIC_EFFECTS[effect]().catch(ignoreError);
}
