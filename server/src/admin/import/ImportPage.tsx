import type { JSX } from "hono/jsx/jsx-runtime";
import type { PasswordCounts } from "../../import/imported-users";
import { isLayoutComplete } from "../../import/layout";
import type { ImportRecord } from "../../import/records";
import type { ImportReport, RowError } from "../../import/report";
import { Page } from "../components/Page";
import { Section } from "../components/Section";
import type { NumberedPage } from "../paging";
import { formatRowCount, getImportPath } from "./formatting";
import { ColumnForm, SheetForm } from "./LayoutForms";
import { PasswordSection } from "./PasswordSection";
import { ErrorTable, SampleTable } from "./ReportTables";
import { RunForm } from "./RunForm";
import { SummarySection } from "./SummarySection";

interface ImportPageProps {
  record: ImportRecord;
  errorPage: NumberedPage<RowError>;
  passwordCounts: PasswordCounts;
}

function ProgressSection({ record }: { record: ImportRecord }): JSX.Element {
  const { status, progress } = record;
  return (
    <Section title={status === "importing" ? "Importing…" : "Preparing the preview…"}>
      <progress id="progress" value={progress?.completedRowCount} max={progress?.rowCount} />
      <label for="progress">
        {progress
          ? `${progress.completedRowCount.toLocaleString("en")} of ${formatRowCount(progress.rowCount)}`
          : "Reading the file"}
      </label>
      <p class="secondary">
        This page updates by itself, or you can <a href={getImportPath(record)}>refresh it</a>. You
        can also leave, and find the result under Import.
      </p>
    </Section>
  );
}

function FailureSection({ record }: { record: ImportRecord }): JSX.Element {
  return (
    <Section title="Nothing was imported">
      <strong class="notice error" role="alert">
        {record.errorMessage ?? "The server stopped before it had finished with this file."}
      </strong>
      <RunForm record={record} action="check" class="actions">
        <a
          class={record.errorMessage ? "button primary" : "button"}
          href={`/admin/import/${record.kind}`}
        >
          Choose another file
        </a>
        <button class={record.errorMessage ? "button" : "button primary"}>Try again</button>
      </RunForm>
    </Section>
  );
}

function Preview({
  record,
  report,
  errorPage,
}: ImportPageProps & { report: ImportReport }): JSX.Element {
  const { layout } = report;
  return (
    <>
      {isLayoutComplete(layout) && <SummarySection record={record} report={report} />}
      <SheetForm record={record} layout={layout} />
      <ColumnForm record={record} layout={layout} />
      <SampleTable record={record} report={report} />
      <ErrorTable record={record} report={report} page={errorPage} />
    </>
  );
}

function ImportContent(props: ImportPageProps): JSX.Element {
  const { record, errorPage, passwordCounts } = props;
  const { status, report } = record;
  if (status === "failed") return <FailureSection record={record} />;
  if (!report) return <ProgressSection record={record} />;
  if (status === "previewed") return <Preview {...props} report={report} />;
  return (
    <>
      <SummarySection record={record} report={report} />
      <PasswordSection record={record} {...passwordCounts} />
      <ErrorTable record={record} report={report} page={errorPage} />
    </>
  );
}

export function ImportPage(props: ImportPageProps): JSX.Element {
  const { record } = props;
  const cancelForm = record.status !== "imported" && (
    <RunForm record={record} action="discard">
      <button class="button">Cancel import</button>
    </RunForm>
  );
  return (
    <Page
      title={`Import ${record.kind}`}
      subtitle={record.fileName}
      parent="Import"
      actions={cancelForm}
    >
      <ImportContent {...props} />
    </Page>
  );
}
