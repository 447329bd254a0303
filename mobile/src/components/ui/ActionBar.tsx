import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useInsetStyles } from "../../hooks/ui/useInsetStyles";
import { createThemedStyles } from "../../theme/theme";
import { ButtonRow } from "./ButtonRow";
import { DisabledReason } from "./DisabledReason";

interface ActionBarProps {
  /** Shown above the buttons. */
  disabledReason?: string | null;
  /** Buttons as direct children, the primary one last. */
  children: ReactNode;
}

export function ActionBar({ disabledReason, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insetStyles = useInsetStyles();
  return (
    <View style={[styles.bar, insetStyles.bottom]}>
      <View style={styles.content}>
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
}));
