import type { JSX } from "hono/jsx/jsx-runtime";

interface ValueChangeProps {
  label: string;
  oldValue: string | null;
  newValue: string | null;
}

export function ValueChange({ label, oldValue, newValue }: ValueChangeProps): JSX.Element {
  return (
    <p class="value-change">
      <span class="secondary">{label}: </span>
      {oldValue !== null && <del>{oldValue}</del>}
      {oldValue !== null && newValue !== null && " → "}
      {newValue !== null && <ins>{newValue}</ins>}
    </p>
  );
}
