import { createContext, type PropsWithChildren, type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../../theme/dimensions";

/** True where the parent has no padding of its own: directly inside a `Screen`. */
export const IsFullBleedContext = createContext(false);

/** Gives content beside a `CardList`, such as search and filters, the gutter and spacing. */
export function ScreenBlock({ children }: PropsWithChildren): ReactElement {
  const isFullBleed = use(IsFullBleedContext);
  return (
    <View style={[styles.block, isFullBleed && styles.padded]}>
      <IsFullBleedContext value={false}>{children}</IsFullBleedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md },
  padded: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
});
