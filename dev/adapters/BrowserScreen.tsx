import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

/**
 * Hides a covered screen but keeps its layout. The browser's stack would use `display: none`, under
 * which a list measures every row as 0 high and loses its scroll offset.
 * The browser's tabs would leave a covered screen's controls in the tab order.
 */
export function BrowserScreen({ children }: PropsWithChildren): ReactElement {
  return <View style={useIsFocused() ? styles.visible : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // Unlike `visibility`, this is not inherited, so hiding a list does not restyle each of its rows.
  hidden: { flex: 1, contentVisibility: "hidden" } as ViewStyle,
});
