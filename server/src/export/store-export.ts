import {
  getDisplayStatus,
  type StoreFields,
  type StoreSnapshot,
  type StoreSummary,
} from "@awning/contract";
import { sql } from "kysely";
import { collateName } from "../database/collation";
import { STORE_COLUMNS, type StoreColumnKey } from "../import/columns";
import { STORE_SUMMARY_QUERY } from "../stores/selections";
import {
  convertToLocalTime,
  createTableExporter,
  formatStatus,
  formatYesNo,
  listImportableColumns,
} from "./export-table";

interface StoreRow extends StoreSummary {
  /** Null unless the working copy differs from it. */
  approvedSnapshot: StoreSnapshot | null;
  ownerUsername: string;
  teamName: string;
  firstApprovalDate: Date | null;
  importDate: Date | null;
}

const FIRST_APPROVAL_DATE = sql`(
  select min(decided_at)::date from applications
  where store_id = stores.id and applications.status = 'approved')`;

const STORE_QUERY = STORE_SUMMARY_QUERY.select([
  sql<StoreSnapshot | null>`case when has_unapproved_changes then approved_snapshot end`.as(
    "approvedSnapshot",
  ),
  sql<string>`(select username from users where users.id = owner_id)`.as("ownerUsername"),
  sql<string>`(select teams.name from teams where teams.id = team_id)`.as("teamName"),
  convertToLocalTime(FIRST_APPROVAL_DATE).as("firstApprovalDate"),
  convertToLocalTime(sql`imported_at::date`).as("importDate"),
])
  .orderBy(collateName("stores.name"))
  .orderBy("id");

/** A store that was never approved has only its working copy. */
function getImportableValue(store: StoreRow, key: StoreColumnKey): string | null {
  if (key === "owner") return store.ownerUsername;
  if (key === "status") return formatStatus(store.status);
  const fields: StoreFields = store.approvedSnapshot ?? store;
  return fields[key];
}

export const exportStores = createTableExporter<StoreRow>(
  () => STORE_QUERY,
  [
    ...listImportableColumns(STORE_COLUMNS, getImportableValue),
    { heading: "Application status", getValue: (store) => formatStatus(getDisplayStatus(store)) },
    { heading: "Unapproved changes", getValue: (store) => formatYesNo(store.hasUnapprovedChanges) },
    { heading: "Owner name", getValue: (store) => store.ownerName, width: 24 },
    { heading: "Team", getValue: (store) => store.teamName },
    {
      heading: "First approval date",
      getValue: (store) => store.firstApprovalDate,
      format: "date",
    },
    { heading: "Import date", getValue: (store) => store.importDate, format: "date" },
  ],
);
