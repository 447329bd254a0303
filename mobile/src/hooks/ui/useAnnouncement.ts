import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` with VoiceOver or TalkBack when it changes; both ignore `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
