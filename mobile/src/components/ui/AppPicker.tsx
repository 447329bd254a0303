import { Picker, type PickerProps } from "@react-native-picker/picker";
import type { ReactElement, Ref } from "react";
import { useImmediateValue } from "../../hooks/ui/useImmediateValue";
import type { SelectOption } from "../../hooks/ui/usePickerOptions";

interface AppPickerProps extends Omit<PickerProps<string>, "selectedValue" | "onValueChange"> {
  options: SelectOption[];
  value: string;
  onChange: (value: string) => void;
  ref?: Ref<Picker<string>>;
}

export function AppPicker({
  options,
  value,
  onChange,
  ...pickerProps
}: AppPickerProps): ReactElement {
  const [selectedValue, selectValue] = useImmediateValue(value, onChange);
  return (
    <Picker selectedValue={selectedValue} onValueChange={selectValue} {...pickerProps}>
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}
