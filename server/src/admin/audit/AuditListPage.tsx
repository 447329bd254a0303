import type { JSX } from "hono/jsx/jsx-runtime";
import { AUDIT_ACTION_LABELS } from "../../audit/actions";
import { SelectField } from "../components/Fields";
import { Page } from "../components/Page";
import { Pager } from "../components/Pager";
import { SearchForm } from "../components/SearchForm";
import { EmptyState, NO_MATCHES_TEXT } from "../components/Table";
import { isListFiltered, type NumberedPage } from "../paging";
import { AuditEntryItem } from "./AuditEntryItem";
import type { AuditEntry, AuditFilter } from "./queries";

const NO_ENTRIES_TEXT = {
  title: "No changes yet",
  advice: "Every change, import and export is listed here from now on.",
};

const ACTION_OPTIONS = Object.entries(AUDIT_ACTION_LABELS).map(([value, label]) => ({
  value,
  label,
}));

interface AuditListPageProps {
  page: NumberedPage<AuditEntry>;
  filter: AuditFilter;
}

export function AuditListPage({ page, filter }: AuditListPageProps): JSX.Element {
  return (
    <Page
      title="Audit"
      subtitle="Who changed, imported or exported what, in the console or by command."
    >
      <SearchForm filter={filter} placeholder="Administrator or record name">
        <SelectField
          name="action"
          label="Action"
          value={filter.action}
          emptyLabel="All"
          options={ACTION_OPTIONS}
        />
      </SearchForm>
      {page.items.length > 0 ? (
        <ol class="card audit-list">
          {page.items.map((entry) => (
            <li>
              <AuditEntryItem entry={entry} isExcerpt />
            </li>
          ))}
        </ol>
      ) : (
        <EmptyState {...(isListFiltered(filter) ? NO_MATCHES_TEXT : NO_ENTRIES_TEXT)} />
      )}
      <Pager page={page} />
    </Page>
  );
}
