/** Adds `value` to `selection`, or removes it. The result has the order of `options`. */
export function toggleValue<Value>(
  options: readonly Value[],
  selection: readonly Value[],
  value: Value,
): Value[] {
  return options.filter((option) => selection.includes(option) !== (option === value));
}
