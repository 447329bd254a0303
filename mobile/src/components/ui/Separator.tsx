import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";

export function Separator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  separator: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.separator },
}));
