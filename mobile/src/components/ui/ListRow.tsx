import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { ForegroundColor } from "../../theme/colors";
import { createThemedStyles } from "../../theme/theme";
import type { TextVariant } from "../../theme/typography";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { RowContainer } from "./RowContainer";
import { useScaledWidth } from "../../hooks/ui/useScaledWidth";

/** Below this scaled width, `chips` leave the title too little room. */
const MIN_WIDTH_FOR_SIDE_CHIPS = 350;
const MAX_NOTE_LINE_COUNT = 3;

interface ListRowProps {
  title: ReactNode;
  titleColor?: ForegroundColor;
  titleVariant?: TextVariant;
  subtitle?: ReactNode;
  /** If false, the row grows to show its whole title and subtitle. */
  isTruncated?: boolean;
  /** The third line. */
  note?: string | null;
  noteColor?: ForegroundColor;
  /** An `Avatar` or an `IconTile`. */
  leading?: ReactNode;
  /** Stacked at the right; below the text on a narrow screen or with large text. */
  chips?: ReactNode;
  /** Always at the right. A pressable row with neither this nor `chips` shows a chevron. */
  trailing?: ReactNode;
  /** Shows a dot in the left margin, with this label for screen readers: "Unread". */
  dotLabel?: string;
  /** Marks the row that stands for the user, or one that has just changed. */
  highlight?: "own" | "changed";
  /** If defined, the row has the role of a check box. */
  isChecked?: boolean;
  onPress?: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  titleVariant = "rowTitle",
  subtitle,
  isTruncated = true,
  note,
  noteColor = "secondary",
  leading,
  chips,
  trailing,
  dotLabel,
  highlight,
  isChecked,
  onPress,
  onPressIn,
  onLongPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useScaledWidth() < MIN_WIDTH_FOR_SIDE_CHIPS;
  const truncatedLineCount = isNarrow ? 3 : 2;
  const maxLineCount = isTruncated ? truncatedLineCount : undefined;
  const hasChevron = onPress && !chips && trailing === undefined;
  return (
    <RowContainer
      role={isChecked === undefined ? undefined : "checkbox"}
      aria-checked={isChecked}
      onPress={onPress}
      onPressIn={onPressIn}
      onLongPress={onLongPress}
      style={[styles.row, highlight && styles[highlight]]}
    >
      {dotLabel ? <View accessible role="img" aria-label={dotLabel} style={styles.dot} /> : null}
      {leading}
      <View style={styles.lines}>
        <AppText
          variant={titleVariant}
          color={titleColor}
          numberOfLines={maxLineCount}
          style={styles.line}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="subtitle"
            color="secondary"
            numberOfLines={maxLineCount}
            style={styles.line}
          >
            {subtitle}
          </AppText>
        ) : null}
        {note ? (
          <AppText
            variant="label"
            color={noteColor}
            numberOfLines={MAX_NOTE_LINE_COUNT}
            style={styles.line}
          >
            {note}
          </AppText>
        ) : null}
        {chips && isNarrow ? <View style={styles.bottomChips}>{chips}</View> : null}
      </View>
      {chips && !isNarrow ? <View style={styles.sideChips}>{chips}</View> : null}
      {hasChevron ? <Icon name="chevron-right" size={18} color="tertiary" /> : trailing}
    </RowContainer>
  );
}

const useStyles = createThemedStyles(({ colors, tints, radii, sizes, spacing }) => ({
  row: { minHeight: sizes.listRow },
  own: { backgroundColor: tints.brand },
  changed: { backgroundColor: colors.changedRow },
  lines: { flex: 1, gap: 1 },
  // An Arabic or Hebrew line would otherwise be aligned right, away from the avatar.
  line: { textAlign: "left" },
  dot: {
    position: "absolute",
    left: spacing.xs,
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.brandFill,
  },
  sideChips: { alignItems: "flex-end", gap: spacing.xs },
  bottomChips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
}));
