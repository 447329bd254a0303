import type { JSX } from "hono/jsx/jsx-runtime";
import { COLUMNS_BY_KIND } from "../../import/columns";
import type { ImportReport, RowError } from "../../import/report";
import { Pager } from "../components/Pager";
import { Table, type Column } from "../components/Table";
import type { NumberedPage } from "../paging";
import { getImportPath } from "./formatting";
import { OUTCOME_LABELS, type ReportProps } from "./SummarySection";

type SampleRow = ImportReport["sampleRows"][number];

const NO_ROWS_TEXT = { title: "No more rows", advice: "Go back to the previous page." };

const ERROR_COLUMNS: Column<RowError>[] = [
  { heading: "Row", renderCell: (error) => error.rowNumber },
  { heading: "Column", renderCell: (error) => error.heading },
  {
    heading: "Value",
    class: "wide-only",
    renderCell: (error) => error.value || <small>Empty</small>,
  },
  { heading: "What to correct", renderCell: (error) => error.message },
];

export function SampleTable({ record, report }: ReportProps): JSX.Element | null {
  if (report.sampleRows.length === 0) return null;
  const columns: Column<SampleRow>[] = [
    { heading: "Row", renderCell: (row) => row.rowNumber },
    {
      heading: "Result",
      renderCell: ({ outcome }) => <span class={`chip ${outcome}`}>{OUTCOME_LABELS[outcome]}</span>,
    },
    ...Object.values(COLUMNS_BY_KIND[record.kind]).map(({ heading }, index) => ({
      heading,
      renderCell: (row: SampleRow) => row.values[index],
    })),
  ];
  return (
    <>
      <h2 id="sample-title" class="table-title">
        The first rows, as they were understood
      </h2>
      <div class="wide-table" role="region" aria-labelledby="sample-title" tabindex={0}>
        <Table rows={report.sampleRows} columns={columns} emptyText={NO_ROWS_TEXT} />
      </div>
    </>
  );
}

export function ErrorTable({
  record,
  report,
  page,
}: ReportProps & { page: NumberedPage<RowError> }): JSX.Element | null {
  const { errorCount, errors } = report;
  if (errorCount === 0) return null;
  return (
    <>
      <div class="page-header table-title">
        <div>
          <h2>Invalid rows</h2>
          <p class="secondary">
            These are left out. Download them, correct them and import that file.
            {errorCount > errors.length &&
              ` It has all ${errorCount.toLocaleString("en")} errors; the first ${errors.length.toLocaleString("en")} are listed here.`}
          </p>
        </div>
        <a class="button" href={getImportPath(record, "invalid-rows")}>
          Download invalid rows
        </a>
      </div>
      <div class="error-table">
        <Table rows={page.items} columns={ERROR_COLUMNS} emptyText={NO_ROWS_TEXT} />
      </div>
      <Pager page={page} />
    </>
  );
}
