import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { createThemedStyles, useTheme } from "../../theme/theme";
import { MAX_FONT_SCALE, TEXT_STYLES } from "../../theme/typography";

export interface AppTextInputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const { foregrounds } = useTheme();

  // Inside a sheet, `value` arrives one commit after the keystroke. The native input would be reset
  // to the stale value meanwhile, which moves the caret and cancels IME composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <TextInput
      value={text}
      onChangeText={changeText}
      placeholderTextColor={foregrounds.tertiary}
      cursorColor={foregrounds.brand}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ foregrounds }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    // No lineHeight: it moves single-line text off centre on iOS.
    fontFamily: TEXT_STYLES.fieldValue.fontFamily,
    fontSize: TEXT_STYLES.fieldValue.fontSize,
    color: foregrounds.primary,
    // The surrounding box draws the focus outline.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
