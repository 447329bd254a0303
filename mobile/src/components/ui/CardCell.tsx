import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";
import { createThemedStyles } from "../../theme/theme";
import { Separator } from "./Separator";

/** Exceeds the card shadow's offset plus its blur radius. */
const SHADOW_EXTENT = 32;

interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactElement;
}

/** A list creates new row elements in every render, so they are compared by their props. */
function areCellPropsEqual(left: CardCellProps, right: CardCellProps): boolean {
  return (
    left.isFirst === right.isFirst &&
    left.isLast === right.isLast &&
    left.children.type === right.children.type &&
    shallow(left.children.props, right.children.props)
  );
}

/**
 * One row's part of a card that spans several cells of a virtualised list. Each cell clips its own
 * slice of the card's shadow, which would otherwise fall on the adjacent rows.
 */
export const CardCell = memo(function CardCell({
  isFirst,
  isLast,
  children,
}: CardCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.clip, isLast && styles.lastClip]}>
      <View style={[styles.shadow, isFirst && styles.firstShadow, isLast && styles.lastShadow]} />
      <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Separator />}
        {children}
      </View>
    </View>
  );
}, areCellPropsEqual);

const useStyles = createThemedStyles(({ colors, elevations, radii, sizes, spacing }) => ({
  clip: { overflow: "hidden", marginHorizontal: -sizes.gutter, paddingHorizontal: sizes.gutter },
  lastClip: { marginBottom: spacing.lg - SHADOW_EXTENT, paddingBottom: SHADOW_EXTENT },
  shadow: {
    position: "absolute",
    top: -SHADOW_EXTENT,
    bottom: -SHADOW_EXTENT,
    left: sizes.gutter,
    right: sizes.gutter,
    borderRadius: radii.card,
    boxShadow: elevations.card.boxShadow,
  },
  firstShadow: { top: 0 },
  lastShadow: { bottom: SHADOW_EXTENT },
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
    borderBottomWidth: elevations.card.borderWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
