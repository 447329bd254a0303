import { getApprovedValues, getDisplayStatus } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { StatusChip } from "../components/StatusChip";
import { RowLink, Table, type Column, type EmptyText } from "../components/Table";
import type { StoreRow } from "./queries";

const COLUMNS: Column<StoreRow>[] = [
  {
    heading: "Store",
    renderCell: (store) => {
      const { name, address, district } = getApprovedValues(store);
      const path = `/admin/stores/${store.id}`;
      return <RowLink path={path} title={name} subtitle={`${district} · ${address}`} />;
    },
  },
  { heading: "Owner", class: "wide-only", renderCell: (store) => store.ownerName },
  {
    heading: "Application",
    class: "wide-only",
    renderCell: (store) => <StatusChip status={getDisplayStatus(store)} />,
  },
  { heading: "Status", class: "end", renderCell: (store) => <StatusChip status={store.status} /> },
];

export function StoreTable(props: { rows: StoreRow[]; emptyText: EmptyText }): JSX.Element {
  return <Table columns={COLUMNS} {...props} />;
}
