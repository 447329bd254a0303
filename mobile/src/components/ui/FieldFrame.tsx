import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import type { ForegroundColor } from "../../theme/colors";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "./AppText";

export interface FieldProps {
  label: string;
  /** At the right of the label: "9 of 11". */
  counter?: string;
  /** Shown while there is no `error`. */
  hint?: string | null;
  hintColor?: ForegroundColor;
  error?: string | null;
  /** Tints the box. `hint` must say why. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** "filter" has its label inside a box that matches `SearchField`. */
export type FieldVariant = "form" | "filter";

interface FieldFrameProps extends FieldProps {
  variant?: FieldVariant;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  messageId: string;
  isFocused: boolean;
  children: ReactNode;
}

/** The label, outlined box and message that every form field shares. */
export function FieldFrame({
  label,
  counter,
  hint,
  hintColor = "tertiary",
  error,
  isHighlighted = false,
  variant = "form",
  style,
  messageId,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const message = error ?? hint;
  const hasError = Boolean(error);
  const isFilter = variant === "filter";
  return (
    <View style={[styles.field, style]}>
      {!isFilter && (
        <View style={styles.labelLine}>
          <AppText aria-hidden variant="label" color="secondary" style={styles.label}>
            {label}
          </AppText>
          {counter ? (
            <AppText variant="label" color="secondary">
              {counter}
            </AppText>
          ) : null}
        </View>
      )}
      <View
        style={[
          styles.box,
          isFilter && styles.filterBox,
          isHighlighted && styles.highlighted,
          (isFocused || hasError) && styles.emphasized,
          hasError && styles.invalid,
        ]}
      >
        {isFilter && (
          <AppText aria-hidden variant="bodyLarge" color="secondary" style={styles.filterLabel}>
            {label}
          </AppText>
        )}
        {children}
      </View>
      {message ? (
        <AppText
          id={messageId}
          role={hasError ? "alert" : undefined}
          variant="label"
          color={hasError ? "error" : hintColor}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, foregrounds, tints, radii, sizes, spacing }) => ({
  field: { gap: 6 },
  labelLine: { flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
  // borderWidth + padding is constant, so the content does not move when the outline thickens.
  box: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    padding: 1,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: radii.control,
    backgroundColor: colors.fieldFill,
  },
  filterBox: {
    minHeight: sizes.touchTarget + 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
  },
  filterLabel: { paddingLeft: spacing.md },
  highlighted: { borderColor: foregrounds.info, backgroundColor: tints.info },
  emphasized: { padding: 0, borderWidth: 2, borderColor: foregrounds.brand },
  invalid: { borderColor: foregrounds.error },
}));
