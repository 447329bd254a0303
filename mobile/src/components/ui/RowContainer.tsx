import type { ReactElement } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { createThemedStyles } from "../../theme/theme";

interface RowContainerProps extends ViewProps {
  onPress?: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
}

/** A row of a card. With `onPress` it is a button that is tinted while pressed. */
export function RowContainer({
  onPress,
  onPressIn,
  onLongPress,
  role,
  style,
  ...viewProps
}: RowContainerProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View role={role} style={[styles.row, style]} {...viewProps} />;
  return (
    <Pressable
      role={role ?? "button"}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ tints, spacing }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: tints.neutral },
}));
