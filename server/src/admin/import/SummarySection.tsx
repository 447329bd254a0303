import type { JSX } from "hono/jsx/jsx-runtime";
import type { ImportRecord } from "../../import/records";
import type { ImportReport } from "../../import/report";
import type { RowOutcome } from "../../import/rows";
import { listNewNames } from "../../import/table-import";
import { Section } from "../components/Section";
import { formatRowCount } from "./formatting";
import { RunForm } from "./RunForm";

const MAX_LISTED_NAME_COUNT = 200;

export const OUTCOME_LABELS: Record<RowOutcome, string> = {
  created: "New",
  updated: "Updated",
  unchanged: "Unchanged",
  invalid: "Invalid",
};

export interface ReportProps {
  record: ImportRecord;
  report: ImportReport;
}

function formatNames(names: string[]): string {
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  const text = names.slice(0, MAX_LISTED_NAME_COUNT).join(" · ");
  return otherCount > 0 ? `${text} and ${otherCount.toLocaleString("en")} more` : text;
}

function StartForm({ record, report }: ReportProps): JSX.Element {
  const { created, updated, unchanged, invalid } = report.counts;
  if (created + updated === 0) {
    let cause = "There are no rows below the headings";
    if (unchanged > 0)
      cause = invalid > 0 ? "Every valid row is already here" : "Every row is already here";
    else if (invalid > 0) cause = "No row is valid";
    return <p>{cause}, so there is nothing to import.</p>;
  }
  return (
    <RunForm record={record} action="start" class="actions">
      <button class="button primary">
        Import {formatRowCount(created + updated, invalid > 0 ? "valid" : undefined)}
      </button>
      <span class="secondary">Nothing is saved until you do.</span>
    </RunForm>
  );
}

export function SummarySection({ record, report }: ReportProps): JSX.Element {
  const isImported = record.status === "imported";
  const outcomes = (Object.keys(OUTCOME_LABELS) as RowOutcome[]).filter(
    (outcome) => outcome !== "updated" || record.kind === "staff",
  );
  return (
    <Section title={isImported ? "Import finished" : "Preview"}>
      <dl class="counts">
        {outcomes.map((outcome) => (
          <div class={report.counts[outcome] > 0 ? outcome : undefined}>
            <dt>{OUTCOME_LABELS[outcome]}</dt>
            <dd>{report.counts[outcome].toLocaleString("en")}</dd>
          </div>
        ))}
      </dl>
      {listNewNames(report.newNames).map(({ label, names }) => (
        <p>
          <small>
            {label} ({names.length.toLocaleString("en")})
          </small>
          {formatNames(names)}
        </p>
      ))}
      {isImported ? (
        <div class="actions">
          <a class="button" href={`/admin/${record.kind}`}>
            View {record.kind}
          </a>
        </div>
      ) : (
        <StartForm record={record} report={report} />
      )}
    </Section>
  );
}
