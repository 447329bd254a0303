import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { navigateBack } from "../../lib/navigation";
import { SIZES, SPACING } from "../../theme/dimensions";
import { MAX_COMPACT_FONT_SCALE, MAX_HEADER_FONT_SCALE } from "../../theme/typography";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const LEADING_BUTTONS = {
  back: { icon: "arrow-left", label: "Back" },
  close: { icon: "x", label: "Close" },
} as const;

interface ScreenHeaderProps {
  /** "tab" has a large title and no leading button. */
  variant?: "tab" | keyof typeof LEADING_BUTTONS;
  title?: string;
  /** Replaces `title` with a heading of the content. Screen readers already have that one. */
  repeatedTitle?: string;
  subtitle?: string;
  /** `IconButton` or `TextButton` elements. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  variant = "back",
  title,
  repeatedTitle,
  subtitle,
  actions,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  const shownTitle = repeatedTitle ?? title;
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {variant !== "tab" && (
          <IconButton
            variant="plain"
            {...LEADING_BUTTONS[variant]}
            onPress={onBack}
            style={styles.leadingButton}
          />
        )}
        <View style={styles.title}>
          {shownTitle ? (
            <AppText
              role="heading"
              aria-level={1}
              aria-hidden={repeatedTitle !== undefined}
              variant={variant === "tab" ? "largeTitle" : "title"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {shownTitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {subtitle ? (
        <AppText
          color="secondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.xs },
  bar: { minHeight: SIZES.header, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  leadingButton: { marginLeft: -10, marginRight: SPACING.xs },
  title: { flex: 1 },
  subtitle: { marginTop: -2, marginBottom: SPACING.sm },
});
