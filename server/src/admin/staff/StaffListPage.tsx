import type { JSX } from "hono/jsx/jsx-runtime";
import { SelectField, type FieldOption } from "../components/Fields";
import { Page } from "../components/Page";
import { Pager } from "../components/Pager";
import { SearchForm, StatusFilter } from "../components/SearchForm";
import { NO_MATCHES_TEXT } from "../components/Table";
import { isListFiltered, type NumberedPage } from "../paging";
import { ACCOUNT_STATUSES, type StaffFilter, type StaffMember } from "./queries";
import { StaffTable } from "./StaffTable";

const NO_STAFF_TEXT = {
  title: "No staff yet",
  advice: "Add or import the people who will use the app.",
};

interface StaffListPageProps {
  page: NumberedPage<StaffMember>;
  filter: StaffFilter;
  teamOptions: FieldOption[];
}

export function StaffListPage({ page, filter, teamOptions }: StaffListPageProps): JSX.Element {
  return (
    <Page
      title="Staff"
      subtitle="Everyone who has an account in the app."
      actions={
        <a class="button primary" href="/admin/staff/new">
          Add person
        </a>
      }
    >
      <SearchForm filter={filter} placeholder="Name, username, number or e-mail">
        <SelectField
          name="teamId"
          label="Team"
          value={filter.teamId}
          emptyLabel="All"
          options={teamOptions}
        />
        <StatusFilter statuses={ACCOUNT_STATUSES} value={filter.status} />
      </SearchForm>
      <StaffTable
        rows={page.items}
        emptyText={isListFiltered(filter) ? NO_MATCHES_TEXT : NO_STAFF_TEXT}
      />
      <Pager page={page} />
    </Page>
  );
}
