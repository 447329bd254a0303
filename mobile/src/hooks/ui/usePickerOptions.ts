import { useState } from "react";

export interface SelectOption {
  value: string;
  label: string;
}

/**
 * Returns `options`, preceded by an option for `value` if they lack one: a picker would otherwise
 * show its first item as selected. That option stays after another is chosen, so that the user can
 * return to it and the items of an open wheel do not shift.
 */
export function usePickerOptions(
  options: readonly (SelectOption | string)[],
  value: string,
  placeholder: string,
): SelectOption[] {
  const listedOptions = options.map((option) =>
    typeof option === "string" ? { value: option, label: option } : option,
  );
  const listedValues = listedOptions.map((option) => option.value);

  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== retainedValue && !listedValues.includes(value)) setRetainedValue(value);

  return listedValues.includes(retainedValue)
    ? listedOptions
    : [{ value: retainedValue, label: retainedValue || placeholder }, ...listedOptions];
}
