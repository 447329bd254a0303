import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { SelectField, TextField } from "./Fields";

type SearchFormProps = PropsWithChildren<{
  filter: { q: string; status?: string };
  placeholder: string;
  statuses: readonly string[];
}>;

export function SearchForm({
  filter,
  placeholder,
  statuses,
  children,
}: SearchFormProps): JSX.Element {
  const options = statuses.map((value) => ({
    value,
    label: value.charAt(0).toUpperCase() + value.slice(1),
  }));
  return (
    <form class="inline-form" role="search">
      <TextField name="q" label="Search" type="search" value={filter.q} placeholder={placeholder} />
      {children}
      <SelectField
        name="status"
        label="Status"
        value={filter.status}
        emptyLabel="All"
        options={options}
      />
      <button class="button">Search</button>
    </form>
  );
}
