import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { TEXT_STYLES } from "../../theme/typography";
import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  /** For screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="secondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          icon="x"
          label="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, foregrounds, radii, sizes, spacing }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceHigh,
  },
  focused: { borderColor: foregrounds.brand },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontSize: TEXT_STYLES.bodyLarge.fontSize,
  },
}));
