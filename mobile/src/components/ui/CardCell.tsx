import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { Separator } from "./Separator";

interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card that spans several cells of a virtualised list. */
export function CardCell({ isFirst, isLast, children }: CardCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevations, radii }) => ({
  cell: {
    overflow: "hidden",
    borderLeftWidth: elevations.card.borderWidth,
    borderRightWidth: elevations.card.borderWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: elevations.card.borderWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    ...elevations.cardBottom,
  },
}));
