import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { SelectField, TextField } from "./Fields";

type SearchFormProps = PropsWithChildren<{ filter: { q: string }; placeholder: string }>;

export function StatusFilter(props: { statuses: readonly string[]; value?: string }): JSX.Element {
  const options = props.statuses.map((value) => ({
    value,
    label: value.charAt(0).toUpperCase() + value.slice(1),
  }));
  return (
    <SelectField
      name="status"
      label="Status"
      value={props.value}
      emptyLabel="All"
      options={options}
    />
  );
}

export function SearchForm({ filter, placeholder, children }: SearchFormProps): JSX.Element {
  return (
    <form class="inline-form" role="search">
      <TextField name="q" label="Search" type="search" value={filter.q} placeholder={placeholder} />
      {children}
      <button class="button">Search</button>
    </form>
  );
}
