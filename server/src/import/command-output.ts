import { COLUMNS_BY_KIND } from "./columns";
import type { ImportResult } from "./import-file";
import { listIgnoredHeadings, type SheetLayout } from "./layout";
import { listRowErrors, type ImportReport, type RowCounts } from "./report";
import { listNewNames } from "./table-import";

/** A file's text must neither add an output line nor control the terminal. */
function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, " ");
}

export function formatLayoutError(layout: SheetLayout): string {
  const { sheetName, ambiguousSheetNames, headingRowIndex, headings, columnErrors } = layout;
  const location = `Row ${headingRowIndex + 1}${sheetName === null ? "" : ` of sheet “${sheetName}”`}`;
  const sentences =
    ambiguousSheetNames.length > 0
      ? [
          `Several sheets have these columns: ${ambiguousSheetNames.join(", ")}. Choose one with --sheet NAME.`,
        ]
      : [
          ...columnErrors,
          `${location} has these headings: ${headings.filter(Boolean).join(", ")}.`,
          "Correct the headings, or choose the columns in the console, under Import.",
        ];
  return removeControlCharacters(sentences.join(" "));
}

export function formatRowErrors({ kind, rowResults }: ImportResult): string[] {
  return rowResults
    .flatMap((result) => listRowErrors(result, COLUMNS_BY_KIND[kind]))
    .map(({ rowNumber, heading, message }) =>
      removeControlCharacters(`row ${rowNumber}, ${heading}: ${message}`),
    );
}

export function formatNotes({ layout, newNames }: ImportReport): string[] {
  return [
    {
      label: "Ignored sheets",
      names: layout.sheetNames.filter((name) => name !== layout.sheetName),
    },
    { label: "Ignored columns", names: listIgnoredHeadings(layout) },
    ...listNewNames(newNames),
  ]
    .filter(({ names }) => names.length > 0)
    .map(({ label, names }) => removeControlCharacters(`${label}: ${names.join(", ")}`));
}

export function formatCounts({ created, updated, unchanged, invalid }: RowCounts): string {
  return `created ${created}, updated ${updated}, unchanged ${unchanged}, invalid ${invalid}`;
}
