import { Platform, type ScrollViewProps } from "react-native";

export const SCROLL_VIEW_PROPS = {
  // Otherwise the first tap on a button only dismisses the keyboard.
  keyboardShouldPersistTaps: "handled",
  ...Platform.select<Pick<ScrollViewProps, "keyboardDismissMode" | "tabIndex">>({
    // iOS has no back action, and its number pad has no key, that dismisses the keyboard.
    ios: { keyboardDismissMode: "on-drag" },
    // A region without controls can be scrolled with arrow keys only if it takes focus.
    web: { tabIndex: 0 },
  }),
} satisfies ScrollViewProps;
