import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled`, calls `onClose` for the system back action or the Escape key. */
export function useCloseRequest(isEnabled: boolean, onClose: () => void): void {
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isEnabled) return;
    if (Platform.OS === "web") {
      // A focused text input stops the propagation of keydown, but not of keyup.
      const handleKeyUp = (event: KeyboardEvent): void => {
        if (event.key === "Escape") requestClose();
      };
      document.addEventListener("keyup", handleKeyUp);
      return () => document.removeEventListener("keyup", handleKeyUp);
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
