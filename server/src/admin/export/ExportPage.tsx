import type { JSX } from "hono/jsx/jsx-runtime";
import { EXPORT_KINDS, EXPORT_LABELS, hasDateRange, type ExportKind } from "../../export/request";
import { TextField } from "../components/Fields";
import { Page } from "../components/Page";
import { useAdminContext } from "../components/useAdminContext";

const DESCRIPTIONS: Record<ExportKind, string> = {
  staff:
    "Everyone with an account, with their team and roles. You can edit it and import it again.",
  stores: "Every store with its approved values, statuses, owner, team and first approval date.",
  applications:
    "Those submitted or decided in the period, with the team at the time, the decision and the hours.",
  metrics: "Each person's figures, as in Data Overview. Someone who moved has a row for each team.",
};

function DownloadList({ kinds }: { kinds: ExportKind[] }): JSX.Element {
  return (
    <ul class="checklist">
      {kinds.map((kind) => (
        <li class="row">
          <div>
            <strong>{EXPORT_LABELS[kind]}</strong>
            <small>{DESCRIPTIONS[kind]}</small>
          </div>
          <button
            class="button"
            name="kind"
            value={kind}
            aria-label={`Download ${EXPORT_LABELS[kind].toLowerCase()}`}
          >
            Download
          </button>
        </li>
      ))}
    </ul>
  );
}

export function ExportPage({ from, to }: { from: string; to: string }): JSX.Element {
  const errors = useAdminContext().get("rejectedForm")?.errors;
  const { companyTimeZone } = useAdminContext().get("services").settings;
  return (
    <Page
      title="Export"
      subtitle="Download an .xlsx workbook. A large one takes a few seconds to start."
    >
      {errors && (
        <strong class="notice error" role="alert">
          {errors.action ?? errors.kind ?? "Nothing was exported. Check the dates."}
        </strong>
      )}
      <form class="card stack" method="post">
        <h2>As of now</h2>
        <DownloadList kinds={EXPORT_KINDS.filter((kind) => !hasDateRange(kind))} />
      </form>
      <form class="card stack" method="post">
        <div>
          <h2>For a period</h2>
          <p class="secondary">
            Both days count, in {companyTimeZone} time. Leave one empty for no limit.
          </p>
        </div>
        <div class="field-grid">
          <TextField name="from" label="First day" type="date" value={from} />
          <TextField name="to" label="Last day" type="date" value={to} />
        </div>
        <DownloadList kinds={EXPORT_KINDS.filter(hasDateRange)} />
      </form>
    </Page>
  );
}
