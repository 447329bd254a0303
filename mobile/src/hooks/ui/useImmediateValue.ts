import { useState } from "react";

/**
 * Returns the value and change handler for a native control. Inside a sheet, `value` arrives one
 * commit after the user's input, and the control would be reset to the stale value meanwhile: a
 * text input moves its caret and cancels IME composition, and a picker returns to its old item.
 */
export function useImmediateValue(
  value: string,
  onChange: (value: string) => void,
): [string, (value: string) => void] {
  const [immediateValue, setImmediateValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setImmediateValue(value);
  }

  function changeValue(nextValue: string): void {
    setImmediateValue(nextValue);
    onChange(nextValue);
  }

  return [immediateValue, changeValue];
}
