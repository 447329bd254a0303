import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { usePlatformUi } from "../../adapters/platform-ui";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useInsetStyles } from "../../hooks/ui/useInsetStyles";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import type { SheetContent } from "./sheet-context";

export function SheetPanel({
  title,
  onClose,
  footer,
  hasOwnScrollView,
  children,
}: SheetContent): ReactElement {
  const styles = useStyles();
  const { scrollViewProps } = usePlatformUi();
  const insetStyles = useInsetStyles();
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.panel, insetStyles.bottom]}
    >
      <View style={styles.handle} />
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="x" label="Close" onPress={onClose} />
      </View>
      {hasOwnScrollView ? (
        children
      ) : (
        <ScrollView
          {...scrollViewProps}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceLow,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginTop: spacing.sm,
    borderRadius: radii.full,
    opacity: 0.5,
    backgroundColor: colors.fieldOutline,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
}));
