import { type ReactElement, useId, useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { IconButton } from "./IconButton";

const PASSWORD_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, "style"> {
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  counter,
  hint,
  hintColor,
  error,
  isHighlighted,
  style,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error ?? hint ?? undefined;
  return (
    <FieldFrame
      {...{ label, counter, hint, hintColor, error, isHighlighted, style, messageId, isFocused }}
    >
      <AppTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={message && messageId}
        accessibilityHint={message}
        secureTextEntry={isPassword && !isRevealed}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...(isPassword && PASSWORD_INPUT_PROPS)}
        {...inputProps}
      />
      {isPassword && (
        <IconButton
          variant="plain"
          icon={isRevealed ? "eye-off" : "eye"}
          label={`${isRevealed ? "Hide" : "Show"} ${label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  multiline: { minHeight: 104, maxHeight: 180, paddingTop: SPACING.md, textAlignVertical: "top" },
});
