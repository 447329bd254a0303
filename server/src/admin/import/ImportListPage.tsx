import type { JSX } from "hono/jsx/jsx-runtime";
import { IMPORT_KINDS, type ImportKind, type ImportStatus } from "../../database/schema/imports";
import { IMPORT_LABELS } from "../../import/columns";
import { RESULT_RETENTION_DAYS, type ImportSummary } from "../../import/records";
import { Page } from "../components/Page";
import { Pager } from "../components/Pager";
import { Section } from "../components/Section";
import { RowLink, Table, type Column } from "../components/Table";
import { Timestamp } from "../components/Timestamp";
import type { NumberedPage } from "../paging";
import { getImportPath } from "./formatting";

const DESCRIPTIONS: Record<ImportKind, string> = {
  staff: "Add people and their teams, or update those who are already here.",
  stores: "Add the merchants you already work with. Import their owners first.",
};

const CHIP_BY_STATUS: Record<ImportStatus, [text: string, className: string]> = {
  checking: ["Checking", "returned"],
  previewed: ["Not imported yet", "none"],
  importing: ["Importing", "returned"],
  imported: ["Imported", "done"],
  failed: ["Not imported", "rejected"],
};

const NO_IMPORTS_TEXT = {
  title: "No recent imports",
  advice: `The result of an import stays here for ${RESULT_RETENTION_DAYS} days.`,
};

function ImportChip({ status, hasPendingPasswords }: ImportSummary): JSX.Element {
  const [text, className] = hasPendingPasswords
    ? ["Passwords waiting", "pending"]
    : CHIP_BY_STATUS[status];
  return <span class={`chip ${className}`}>{text}</span>;
}

const COLUMNS: Column<ImportSummary>[] = [
  {
    heading: "File",
    renderCell: (record) => (
      <RowLink
        path={getImportPath(record)}
        title={record.fileName}
        subtitle={IMPORT_LABELS[record.kind]}
      />
    ),
  },
  {
    heading: "Uploaded",
    class: "wide-only",
    renderCell: (record) => <Timestamp value={record.createdAt} />,
  },
  { heading: "Status", class: "end", renderCell: (record) => <ImportChip {...record} /> },
];

export function ImportListPage({ page }: { page: NumberedPage<ImportSummary> }): JSX.Element {
  return (
    <Page
      title="Import"
      subtitle="Upload a spreadsheet. You see a preview before anything is saved."
    >
      <div class="field-grid">
        {IMPORT_KINDS.map((kind) => (
          <Section title={IMPORT_LABELS[kind]}>
            <p class="secondary">{DESCRIPTIONS[kind]}</p>
            <div class="actions">
              <a class="button" href={`/admin/import/${kind}`}>
                Import {kind}
              </a>
            </div>
          </Section>
        ))}
      </div>
      <Table rows={page.items} columns={COLUMNS} emptyText={NO_IMPORTS_TEXT} />
      <Pager page={page} />
    </Page>
  );
}
