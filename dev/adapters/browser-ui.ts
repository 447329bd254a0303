import { DEVICE_UI, type PlatformUi } from "@awning/mobile/src/adapters/platform-ui";
import { createAnimator } from "@awning/mobile/src/lib/animation";
import type { ViewProps } from "react-native";
import { BrowserScreen } from "./BrowserScreen";

export const BROWSER_UI: PlatformUi = {
  ScreenLayout: BrowserScreen,
  // Only this presentation keeps the covered screen in the layout.
  stackPresentation: "transparentModal",
  // A region without controls can be scrolled with arrow keys only if it takes focus.
  scrollViewProps: { ...DEVICE_UI.scrollViewProps, tabIndex: 0 },
  inertViewProps: { ...DEVICE_UI.inertViewProps, inert: true } as ViewProps,
  // The browser would otherwise take a pinch for its own zoom.
  gestureSurfaceStyle: { touchAction: "none" },
  animateValue: createAnimator({ useNativeDriver: false }),
  addCloseRequestListener(listener) {
    // A focused text input stops the propagation of keydown, but not of keyup.
    const handleKeyUp = (event: KeyboardEvent): void => {
      if (event.key === "Escape") listener();
    };
    document.addEventListener("keyup", handleKeyUp);
    return () => document.removeEventListener("keyup", handleKeyUp);
  },
};
