import type { JSX } from "hono/jsx/jsx-runtime";
import { COLUMNS_BY_KIND } from "../../import/columns";
import { listIgnoredHeadings, type SheetLayout } from "../../import/layout";
import type { ImportRecord } from "../../import/records";
import { formatColumnLetters } from "../../spreadsheets/cells";
import { SelectField } from "../components/Fields";
import { RunForm } from "./RunForm";

interface LayoutFormProps {
  record: ImportRecord;
  layout: SheetLayout;
}

export function SheetForm({ record, layout }: LayoutFormProps): JSX.Element | null {
  if (layout.sheetNames.length < 2) return null;
  const isAmbiguous = layout.ambiguousSheetNames.length > 0;
  return (
    <RunForm record={record} action="sheet" class="card inline-form">
      <SelectField
        name="sheetName"
        label="Sheet"
        value={isAmbiguous ? null : layout.sheetName}
        emptyLabel="Choose a sheet"
        options={layout.sheetNames.map((name) => ({ value: name, label: name }))}
        hint={
          isAmbiguous
            ? "Several sheets have these columns. Import one at a time."
            : "Only this sheet is imported."
        }
      />
      <button class={isAmbiguous ? "button primary" : "button"}>Preview this sheet</button>
    </RunForm>
  );
}

export function ColumnForm({ record, layout }: LayoutFormProps): JSX.Element | null {
  if (layout.ambiguousSheetNames.length > 0) return null;
  const errors = layout.columnErrors;
  const ignoredHeadings = listIgnoredHeadings(layout);
  const options = layout.headings.map((heading, index) => ({
    value: String(index),
    label: `${formatColumnLetters(index)}: ${heading || "(no heading)"}`,
  }));
  return (
    <details class="card column-choice" open={errors.length > 0}>
      <summary>
        <strong>{errors.length > 0 ? "Choose the columns" : "Change the columns"}</strong>
        <small>
          The headings are in row {layout.headingRowIndex + 1}.{" "}
          {ignoredHeadings.length > 0
            ? `Ignored: ${ignoredHeadings.join(", ")}.`
            : "Every column is used."}
        </small>
      </summary>
      <RunForm record={record} action="columns" class="stack">
        {errors.length > 0 && (
          <strong class="notice error" role="alert">
            {errors.join(" ")}
          </strong>
        )}
        <div class="field-grid">
          {Object.entries(COLUMNS_BY_KIND[record.kind]).map(([key, { heading, isOptional }]) => (
            <SelectField
              name={key}
              label={isOptional ? `${heading} (optional)` : heading}
              value={layout.columnIndexes[key]?.toString()}
              emptyLabel={isOptional ? "Not in this file" : "Choose a column"}
              options={options}
            />
          ))}
        </div>
        <div class="actions">
          <button class={errors.length > 0 ? "button primary" : "button"}>Update preview</button>
        </div>
      </RunForm>
    </details>
  );
}
