import type { JSX } from "hono/jsx/jsx-runtime";
import { TextField } from "./Fields";

/** Adds a record that consists of a name. `noun` is its kind, such as "team". */
export function AddNameForm({ noun, hint }: { noun: string; hint?: string }): JSX.Element {
  return (
    <form class="card inline-form" method="post">
      <TextField name="name" label={`New ${noun}`} hint={hint} autofocus />
      <button class="button primary" aria-label={`Add ${noun}`}>
        Add
      </button>
    </form>
  );
}
