import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useAsyncAction } from "../../hooks/ui/useAsyncAction";
import type { ForegroundColor } from "../../theme/colors";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Spinner } from "./Spinner";

export type ButtonVariant = "primary" | "tonal" | "neutral" | "destructive";

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: "onAction",
  tonal: "brand",
  neutral: "primary",
  destructive: "error",
};

export interface ButtonProps {
  label: string;
  /** A returned promise shows the spinner and blocks presses; its rejection becomes a toast. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { isRunning, runAction } = useAsyncAction(onPress);
  const isBusy = isLoading || isRunning;
  const color = LABEL_COLORS[isDisabled ? "neutral" : variant];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[styles.button, styles[isDisabled ? "disabled" : variant], style]}
    >
      <View collapsable={false} style={[styles.content, isBusy && styles.transparent]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="rowTitle" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View style={styles.spinner}>
          <Spinner color={color} />
        </View>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, tints, elevations, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.actionFill },
  tonal: { backgroundColor: tints.brand },
  neutral: { backgroundColor: colors.surfaceHigh, ...elevations.control },
  destructive: { backgroundColor: tints.error },
  // The outline keeps its shape visible on a card, which has the same background.
  disabled: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
    opacity: 0.55,
  },
  content: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  // The label keeps its space, so the button's width does not change while it is busy.
  transparent: { opacity: 0 },
  label: { flexShrink: 1, textAlign: "center" },
  spinner: { position: "absolute" },
}));
