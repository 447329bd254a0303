import type { Child } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";

export interface Column<Row> {
  heading: string;
  renderCell: (row: Row) => Child;
  /** `wide-only` hides the column on a narrow screen; `end` aligns it to the right. */
  class?: "wide-only" | "end";
}

export interface EmptyText {
  title: string;
  advice: string;
}

interface TableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  emptyText: EmptyText;
}

export const NO_MATCHES_TEXT: EmptyText = {
  title: "No matches",
  advice: "Try fewer words or another filter.",
};

export function EmptyState({ title, advice }: EmptyText): JSX.Element {
  return (
    <div class="card stack empty">
      <h2>{title}</h2>
      <p class="secondary">{advice}</p>
    </div>
  );
}

export function Table<Row>({ rows, columns, emptyText }: TableProps<Row>): JSX.Element {
  if (rows.length === 0) return <EmptyState {...emptyText} />;
  return (
    <div class="card">
      <table>
        <thead>
          <tr>
            {columns.map((column) => (
              <th scope="col" class={column.class}>
                {column.heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr>
              {columns.map((column) => (
                <td class={column.class}>{column.renderCell(row)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function RowLink(props: { path: string; title: string; subtitle?: string }): JSX.Element {
  return (
    <div>
      <a class="row-link" href={props.path}>
        {props.title}
      </a>
      {props.subtitle && <small>{props.subtitle}</small>}
    </div>
  );
}
