import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../../theme/dimensions";

interface FilterChipGroupProps {
  /** For screen readers. */
  label: string;
  /** "scroll" is one line that extends through its parent's gutter to the screen's edges. */
  layout?: "scroll" | "wrap";
  children: ReactNode;
}

export function FilterChipGroup({
  label,
  layout = "scroll",
  children,
}: FilterChipGroupProps): ReactElement {
  const group = (
    <View role="group" aria-label={label} style={[styles.group, styles[layout]]}>
      {children}
    </View>
  );
  if (layout === "wrap") return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SIZES.gutter,
    marginVertical: -SPACING.sm,
  },
  group: { flexDirection: "row", columnGap: SPACING.sm },
  scroll: { paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.xs },
  wrap: { flexWrap: "wrap" },
});
