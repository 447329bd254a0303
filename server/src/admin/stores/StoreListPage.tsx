import { STORE_STATUSES } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { SelectField } from "../components/Fields";
import { Page } from "../components/Page";
import { Pager } from "../components/Pager";
import { SearchForm, StatusFilter } from "../components/SearchForm";
import { NO_MATCHES_TEXT } from "../components/Table";
import { isListFiltered, type NumberedPage } from "../paging";
import type { StaffMember } from "../staff/queries";
import type { StoreRow } from "./queries";
import type { StoreFilter } from "./search";
import { StoreTable } from "./StoreTable";

const NO_STORES_TEXT = {
  title: "No stores yet",
  advice: "Stores appear here when sales staff register them in the app, or when you import them.",
};

interface StoreListPageProps {
  page: NumberedPage<StoreRow>;
  filter: StoreFilter;
  /** The user that `filter.ownerId` names. */
  owner: StaffMember | null;
}

export function StoreListPage({ page, filter, owner }: StoreListPageProps): JSX.Element {
  return (
    <Page
      title="Stores"
      subtitle="Find a store to see what was approved, reassign it or change its status."
    >
      <SearchForm filter={filter} placeholder="Name, contact, phone, address, licence or owner">
        {owner && (
          <SelectField
            name="ownerId"
            label="Owner"
            value={owner.id}
            emptyLabel="All"
            options={[{ value: owner.id, label: owner.name }]}
          />
        )}
        <StatusFilter statuses={STORE_STATUSES} value={filter.status} />
      </SearchForm>
      <StoreTable
        rows={page.items}
        emptyText={isListFiltered(filter) ? NO_MATCHES_TEXT : NO_STORES_TEXT}
      />
      <Pager page={page} />
    </Page>
  );
}
