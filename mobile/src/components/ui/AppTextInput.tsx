import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useImmediateValue } from "../../hooks/ui/useImmediateValue";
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
  const [text, changeText] = useImmediateValue(value, onChangeText);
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
