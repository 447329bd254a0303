import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../../theme/theme";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, elevations, radii, spacing }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...elevations.card,
  },
}));
