import type { Picker } from "@react-native-picker/picker";
import { type ReactElement, type Ref, useId, useImperativeHandle, useRef, useState } from "react";
import { Keyboard, Platform, View } from "react-native";
import { type SelectOption, usePickerOptions } from "../../hooks/ui/usePickerOptions";
import { createThemedStyles } from "../../theme/theme";
import { TEXT_STYLES } from "../../theme/typography";
import { AppPicker } from "./AppPicker";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { FieldFrame, type FieldProps, type FieldVariant } from "./FieldFrame";
import { Icon } from "./Icon";
import { ScalePressable } from "./ScalePressable";

export interface SelectFieldProps extends FieldProps {
  /** A string is both value and label. */
  options: readonly (SelectOption | string)[];
  /** The empty string means that nothing is chosen, unless an option has that value. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  variant?: FieldVariant;
  ref?: Ref<{ focus: () => void }>;
}

/** Opens the platform's picker: a dialog on Android, a wheel in a sheet on iOS. */
export function SelectField({
  options,
  value,
  onChange,
  placeholder = "Choose",
  ref,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const styles = useStyles();
  const messageId = useId();
  const pickerRef = useRef<Picker<string>>(null);
  const [isActive, setIsActive] = useState(false);
  const { label, hint, error } = frameProps;
  const message = error ?? hint ?? undefined;

  function activateField(): void {
    Keyboard.dismiss();
    setIsActive(true);
  }

  function deactivateField(): void {
    setIsActive(false);
  }

  useImperativeHandle(ref, () => ({
    focus: () => (Platform.OS === "ios" ? activateField() : pickerRef.current?.focus()),
  }));

  const pickerOptions = usePickerOptions(options, value, placeholder);
  const valueLabel = pickerOptions.find((option) => option.value === value)?.label;
  const pickerProps = { "aria-label": label, options: pickerOptions, value, onChange };

  const valueLine = (
    <View aria-hidden style={styles.valueLine}>
      <AppText
        variant="fieldValue"
        color={valueLabel === placeholder ? "tertiary" : "primary"}
        numberOfLines={2}
        style={styles.value}
      >
        {valueLabel}
      </AppText>
      <Icon name="chevron-down" />
    </View>
  );

  return (
    <FieldFrame {...frameProps} messageId={messageId} isFocused={isActive}>
      {Platform.OS === "ios" ? (
        <>
          <ScalePressable
            aria-label={label}
            aria-valuetext={valueLabel}
            accessibilityHint={message}
            onPress={activateField}
            style={styles.trigger}
          >
            {valueLine}
          </ScalePressable>
          <BottomSheet
            isOpen={isActive}
            title={label}
            onClose={deactivateField}
            footer={<Button label="Done" onPress={deactivateField} />}
          >
            <AppPicker {...pickerProps} itemStyle={styles.wheelItem} />
          </BottomSheet>
        </>
      ) : (
        <>
          {valueLine}
          <AppPicker
            {...pickerProps}
            ref={pickerRef}
            prompt={label}
            accessibilityLabel={label}
            aria-invalid={Boolean(error)}
            aria-describedby={message && messageId}
            onFocus={activateField}
            onBlur={deactivateField}
            style={styles.transparentPicker}
          />
        </>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ foregrounds, spacing }) => ({
  trigger: { flex: 1, flexDirection: "row", alignSelf: "stretch" },
  valueLine: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
  wheelItem: { color: foregrounds.primary, fontFamily: TEXT_STYLES.fieldValue.fontFamily },
  // It covers the box and receives its touches. TalkBack skips a view whose opacity is 0.
  transparentPicker: {
    position: "absolute",
    top: 0,
    left: 0,
    width: "100%",
    height: "100%",
    opacity: Platform.OS === "android" ? 0.01 : 0,
  },
}));
