import { createContext, use, type ComponentType, type PropsWithChildren, Fragment } from "react";
import {
  BackHandler,
  Platform,
  type ScrollViewProps,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { createAnimator, type AnimateValue } from "../lib/animation";

/** How views behave on the host platform. */
export interface PlatformUi {
  /** Wraps each screen of the signed-in stack and of the tabs. */
  ScreenLayout: ComponentType<PropsWithChildren>;
  stackPresentation: "card" | "transparentModal";
  /** For every vertical scroll view. */
  scrollViewProps: Pick<
    ScrollViewProps,
    "keyboardShouldPersistTaps" | "keyboardDismissMode" | "tabIndex"
  >;
  /** Make a view's children unreachable for screen readers and keyboards. */
  inertViewProps: ViewProps;
  /** For a view that handles pinches itself. */
  gestureSurfaceStyle?: ViewStyle;
  animateValue: AnimateValue;
  /** `listener` replaces the system's back action. Returns a function that removes it. */
  addCloseRequestListener: (listener: () => void) => () => void;
}

export const DEVICE_UI: PlatformUi = {
  ScreenLayout: Fragment,
  stackPresentation: "card",
  scrollViewProps: {
    // Otherwise the first tap on a button only dismisses the keyboard.
    keyboardShouldPersistTaps: "handled",
    // iOS has no back action, and its number pad has no key, that dismisses the keyboard.
    keyboardDismissMode: Platform.OS === "ios" ? "on-drag" : "none",
  },
  inertViewProps: { "aria-hidden": true },
  animateValue: createAnimator({ useNativeDriver: true }),
  addCloseRequestListener(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const PlatformUiContext = createContext(DEVICE_UI);

export function usePlatformUi(): PlatformUi {
  return use(PlatformUiContext);
}
