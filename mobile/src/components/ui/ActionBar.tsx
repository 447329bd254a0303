import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useInsetStyles } from "../../hooks/ui/useInsetStyles";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { ButtonRow } from "./ButtonRow";
import { DisabledReason } from "./DisabledReason";
import { Icon } from "./Icon";

interface ActionBarProps {
  /** Repeats a warning from the screen's content, where it can be out of view. */
  warning?: string | null;
  /** Shown above the buttons. */
  disabledReason?: string | null;
  /** Buttons as direct children, the primary one last. */
  children: ReactNode;
}

export function ActionBar({ warning, disabledReason, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insetStyles = useInsetStyles();
  return (
    <View style={[styles.bar, insetStyles.bottom]}>
      <View style={styles.content}>
        {warning ? (
          <View style={styles.warning}>
            <Icon name="alert-triangle" size={15} color="warning" />
            <AppText variant="bodyStrong" color="warning" style={styles.warningText}>
              {warning}
            </AppText>
          </View>
        ) : null}
        {disabledReason ? <DisabledReason>{disabledReason}</DisabledReason> : null}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, sizes, spacing }) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceLow,
  },
  content: { ...contentColumn, gap: spacing.sm, paddingHorizontal: sizes.gutter },
  warning: { flexDirection: "row", alignItems: "center", gap: 6 },
  warningText: { flex: 1 },
}));
