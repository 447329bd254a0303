import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";

/** A filled block inside a `Card`. */
export function InsetPanel({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.panel}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.separator,
  },
}));
