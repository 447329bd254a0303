import {
  createEmptyStoreCounts,
  type Page,
  type StoreCounts,
  type StoreDetail,
  type StoreFilterQuery,
  type StoreListQuery,
  type StoreOwnership,
  type StoreSummary,
} from "@awning/contract";
import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";
import {
  buildSearchCondition,
  CURRENT_USER_ID,
  equalsAny,
  LED_TEAM_ID,
  queryBuilder,
} from "../database/expressions";
import type { JsonText } from "../database/json-text";
import { paginateQuery, readPage, type PageOrder } from "../database/pagination";
import type { Session } from "../database/session";
import type { Tables } from "../database/tables";
import { STORE_DETAIL_QUERY, STORE_SUMMARY_QUERY } from "./selections";

const PAGE_ORDERS: Record<StoreListQuery["order"], PageOrder<StoreSummary>> = {
  id: { direction: "asc" },
  updatedAt: {
    direction: "desc",
    timestamp: { column: "updated_at", getValue: (store) => store.updatedAt },
  },
};

const STATUS_COUNT_QUERY = queryBuilder
  .selectFrom("stores")
  .select((builder) => [
    "status",
    "latest_application_status as applicationStatus",
    "stage",
    builder.fn.countAll<number>().as("storeCount"),
  ])
  .groupBy(["status", "latest_application_status", "stage"]);

/** Equals `search_text`, but reads the table only where the index does not hold that text. */
const SEARCH_TEXT = sql`coalesce(indexed_search_text,
  (select search_text from stores table_row where table_row.id = stores.id))`;

/** The filters that are tested on each row of an index range. */
const ROW_FILTER_NAMES = ["q", "status", "application", "stage", "district", "category"] as const;

const STORE_ID_QUERY = queryBuilder.selectFrom("stores").select("id");

function buildFilterCondition(filter: StoreFilterQuery): Expression<SqlBool> {
  const builder = expressionBuilder<Tables, "stores">();
  // The policy alone would be correct, but only this condition selects an index range.
  const conditions: Expression<SqlBool>[] = [
    filter.scope === "team"
      ? builder("team_id", "=", LED_TEAM_ID)
      : builder("owner_id", "=", CURRENT_USER_ID),
  ];
  if (filter.ownerId) conditions.push(builder("owner_id", "=", filter.ownerId));
  if (filter.status?.length) conditions.push(equalsAny("status", filter.status));
  if (filter.application?.length) {
    conditions.push(equalsAny("latest_application_status", filter.application));
  }
  if (filter.stage?.length) conditions.push(equalsAny("stage", filter.stage));
  if (filter.district) conditions.push(builder("district", "=", filter.district));
  if (filter.category) conditions.push(builder("category", "=", filter.category));
  if (filter.q) conditions.push(buildSearchCondition(filter.q, SEARCH_TEXT));
  return builder.and(conditions);
}

export function listStores(
  session: Session,
  listQuery: StoreListQuery,
): Promise<JsonText<Page<StoreSummary>>> {
  const order = PAGE_ORDERS[listQuery.order];
  let condition = buildFilterCondition(listQuery);
  if (ROW_FILTER_NAMES.some((name) => listQuery[name])) {
    // Most rows may fail the filter, so an index-only scan finds the page's ids first.
    const idQuery = paginateQuery(STORE_ID_QUERY.where(condition), order, listQuery);
    condition = sql`id = any(array${idQuery})`;
  }
  return readPage(session, STORE_SUMMARY_QUERY.where(condition), order, listQuery);
}

export async function countStores(
  session: Session,
  filter: StoreFilterQuery,
): Promise<StoreCounts> {
  const rows = await session.readRows(STATUS_COUNT_QUERY.where(buildFilterCondition(filter)));
  const counts = createEmptyStoreCounts();
  for (const { status, applicationStatus, stage, storeCount } of rows) {
    counts.totalCount += storeCount;
    counts.countByStoreStatus[status] += storeCount;
    counts.countByApplicationStatus[applicationStatus] += storeCount;
    counts.countByStage[stage] += storeCount;
  }
  return counts;
}

export function getStoreDetail(session: Session, storeId: string): Promise<JsonText<StoreDetail>> {
  return session.readJsonRow(STORE_DETAIL_QUERY.where("id", "=", storeId), `storeId ${storeId}`);
}

export function getStoreOwnership(session: Session, storeId: string): Promise<StoreOwnership> {
  return session.readRow(
    sql<StoreOwnership>`(select is_store_transferred(${storeId}) as "isTransferred")`,
    `storeId ${storeId}`,
  );
}
