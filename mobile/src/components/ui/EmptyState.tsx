import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorVariant } from "../../theme/colors";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface EmptyStateProps {
  icon: IconName;
  variant?: ColorVariant;
  title: string;
  message: string;
  action?: Pick<ButtonProps, "label" | "icon" | "onPress">;
}

export function EmptyState({
  icon,
  variant,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} variant={variant} size="extraLarge" />
      <View style={styles.lines}>
        <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="secondary" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="tonal" style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 56,
  },
  lines: { width: "100%", maxWidth: 320, gap: SPACING.xs },
  text: { textAlign: "center" },
  button: { minWidth: 160, maxWidth: "100%" },
});
