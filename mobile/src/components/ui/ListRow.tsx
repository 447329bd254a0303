import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ForegroundColor } from "../../theme/colors";
import { createThemedStyles } from "../../theme/theme";
import type { TextVariant } from "../../theme/typography";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { RowContainer } from "./RowContainer";

/** Below this ratio of window width to font scale, `chips` leave the title too little room. */
const MIN_WIDTH_FOR_SIDE_CHIPS = 350;

interface ListRowProps {
  title: string;
  titleColor?: ForegroundColor;
  titleVariant?: TextVariant;
  subtitle?: string | null;
  /** The third line. */
  note?: string | null;
  noteColor?: ForegroundColor;
  /** An `Avatar` or an `IconTile`. */
  leading?: ReactNode;
  /** Stacked at the right; below the text on a narrow screen or with large text. */
  chips?: ReactNode;
  /** Always at the right. A pressable row with neither this nor `chips` shows a chevron. */
  trailing?: ReactNode;
  /** Shows a dot before the title, with this label for screen readers: "Unread". */
  dotLabel?: string;
  isHighlighted?: boolean;
  /** If defined, the row has the role of a check box. */
  isChecked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  titleVariant = "rowTitle",
  subtitle,
  note,
  noteColor = "secondary",
  leading,
  chips,
  trailing,
  dotLabel,
  isHighlighted = false,
  isChecked,
  onPress,
  onLongPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_SIDE_CHIPS;
  const hasChevron = onPress && !chips && trailing === undefined;
  return (
    <RowContainer
      role={isChecked === undefined ? undefined : "checkbox"}
      aria-checked={isChecked}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      {leading}
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          {dotLabel ? (
            <View accessible role="img" aria-label={dotLabel} style={styles.dot} />
          ) : null}
          <AppText variant={titleVariant} color={titleColor} numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        </View>
        {subtitle ? (
          <AppText variant="subtitle" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {note ? (
          <AppText variant="label" color={noteColor} numberOfLines={isNarrow ? 2 : 1}>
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
  highlighted: { backgroundColor: tints.brand },
  lines: { flex: 1, gap: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.brandFill },
  sideChips: { alignItems: "flex-end", gap: spacing.xs },
  bottomChips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
}));
