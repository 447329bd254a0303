import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { ScalePressable } from "./ScalePressable";

interface SummaryCardProps {
  /** `SummaryPanel` elements. */
  children: ReactNode;
}

/** Text inside it uses the colours "onSummary" and "onSummarySecondary". */
export function SummaryCard({ children }: SummaryCardProps): ReactElement {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

interface SummaryPanelProps {
  /** "headline" is unfilled and "wide" is filled; each has its own line. "half" panels share one. */
  variant: "headline" | "wide" | "half";
  onPress?: () => void;
  children: ReactNode;
}

export function SummaryPanel({ variant, onPress, children }: SummaryPanelProps): ReactElement {
  const styles = useStyles();
  const style = [variant !== "headline" && styles.filled, styles[variant]];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <ScalePressable onPress={() => onPress()} style={style}>
      {children}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, elevations, radii, spacing }) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.summary,
    backgroundColor: colors.summary,
    ...elevations.card,
  },
  filled: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.summaryPanel,
  },
  headline: { width: "100%", paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  wide: { width: "100%" },
  half: { flexBasis: "40%", flexGrow: 1, justifyContent: "space-between" },
}));
