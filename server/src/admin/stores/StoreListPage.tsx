import { getLatestApplicationStatus, STORE_STATUSES, type StoreSummary } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { Page } from "../components/Page";
import { Pager } from "../components/Pager";
import { SearchForm } from "../components/SearchForm";
import { StatusChip } from "../components/StatusChip";
import { NO_MATCHES_TEXT, RowLink, Table, type Column } from "../components/Table";
import { isListFiltered, type NumberedPage } from "../paging";
import type { StoreFilter } from "./queries";

const NO_STORES_TEXT = {
  title: "No stores yet",
  advice: "Stores appear here when sales staff register them in the app.",
};

const COLUMNS: Column<StoreSummary>[] = [
  {
    heading: "Store",
    renderCell: ({ id, name, address, district }) => (
      <RowLink path={`/admin/stores/${id}`} title={name} subtitle={`${district} · ${address}`} />
    ),
  },
  { heading: "Owner", class: "wide-only", renderCell: (store) => store.ownerName },
  {
    heading: "Application",
    class: "wide-only",
    renderCell: (store) => <StatusChip status={getLatestApplicationStatus(store)} />,
  },
  { heading: "Status", class: "end", renderCell: (store) => <StatusChip status={store.status} /> },
];

interface StoreListPageProps {
  page: NumberedPage<StoreSummary>;
  filter: StoreFilter;
}

export function StoreListPage({ page, filter }: StoreListPageProps): JSX.Element {
  return (
    <Page title="Stores" subtitle="Find a store to suspend, reactivate, close or reopen it.">
      <SearchForm
        filter={filter}
        placeholder="Name, contact, phone, address or licence"
        statuses={STORE_STATUSES}
      />
      <Table
        rows={page.items}
        columns={COLUMNS}
        emptyText={isListFiltered(filter) ? NO_MATCHES_TEXT : NO_STORES_TEXT}
      />
      <Pager page={page} />
    </Page>
  );
}
