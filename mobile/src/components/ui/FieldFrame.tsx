import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "./AppText";

export interface FieldProps {
  label: string;
  /** At the right of the label: "9 of 11". */
  counter?: string;
  /** Shown while there is no `error`. */
  hint?: string | null;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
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
  error,
  style,
  messageId,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const message = error ?? hint;
  const hasError = Boolean(error);
  return (
    <View style={[styles.field, style]}>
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
      <View
        style={[
          styles.box,
          (isFocused || hasError) && styles.emphasized,
          hasError && styles.invalid,
        ]}
      >
        {children}
      </View>
      {message ? (
        <AppText
          id={messageId}
          role={hasError ? "alert" : undefined}
          variant="label"
          color={hasError ? "error" : "tertiary"}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, foregrounds, radii, sizes, spacing }) => ({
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
  emphasized: { padding: 0, borderWidth: 2, borderColor: foregrounds.brand },
  invalid: { borderColor: foregrounds.error },
}));
