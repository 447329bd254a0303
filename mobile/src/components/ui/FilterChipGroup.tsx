import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "../../hooks/ui/useReducedMotion";
import { SIZES, SPACING } from "../../theme/dimensions";

/** Scrolls a chip to the middle of its group. Null in a group that wraps. */
export const RevealChipContext = createContext<((chip: View) => void) | null>(null);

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
  const scrollViewRef = useRef<ScrollView>(null);
  const groupRef = useRef<View>(null);
  const viewportWidth = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  const animated = !useReducedMotion();
  const revealChip = useCallback(
    (chip: View) => {
      if (!groupRef.current) return;
      chip.measureLayout(groupRef.current, (left, _top, width) => {
        const x = Math.max(0, left - (viewportWidth - width) / 2);
        scrollViewRef.current?.scrollTo({ x, animated });
      });
    },
    [viewportWidth, animated],
  );

  const group = (
    <View ref={groupRef} role="group" aria-label={label} style={[styles.group, styles[layout]]}>
      {children}
    </View>
  );
  if (layout === "wrap") return group;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <RevealChipContext value={revealChip}>{group}</RevealChipContext>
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
