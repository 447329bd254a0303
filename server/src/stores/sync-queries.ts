import {
  SYNC_BUCKET_COUNT,
  SYNC_DIGEST_MODULUS,
  type StoreDetail,
  type StoreSummary,
  type StoreSyncBucket,
} from "@awning/contract";
import { sql, type RawBuilder } from "kysely";
import { CURRENT_USER_ID, equalsAny } from "../database/expressions";
import { buildJsonArray, type JsonText } from "../database/json-text";
import type { Session } from "../database/session";
import { STORE_DETAIL_QUERY, STORE_SUMMARY_QUERY } from "./selections";

/** Returns the buckets of the user's stores whose `computeSyncDigests` value is not in `digests`. */
export function listChangedBuckets(
  session: Session,
  digests: number[],
): Promise<StoreSyncBucket[]> {
  return session.readRows(sql<StoreSyncBucket>`(
    select client.ordinal - 1 as index, array(
      select entry from unnest(bucket.ids, bucket.versions) entry (id, "syncVersion")
    ) as stores
    from unnest(${digests}::bigint[]) with ordinality client (digest, ordinal)
    left join (
      select get_byte(uuid_send(id), 0) % ${sql.lit(SYNC_BUCKET_COUNT)} as index,
        sum(sync_version) % ${sql.lit(SYNC_DIGEST_MODULUS)} as digest,
        array_agg(id) as ids, array_agg(sync_version) as versions
      from stores where owner_id = ${CURRENT_USER_ID} group by 1
    ) bucket on bucket.index = client.ordinal - 1
    where coalesce(bucket.digest, 0) <> client.digest
  )`);
}

function buildOwnStoreCondition(storeIds: string[]): RawBuilder<boolean> {
  return sql`owner_id = ${CURRENT_USER_ID} and ${equalsAny("id", storeIds)}`;
}

export function listOwnSummaries(
  session: Session,
  storeIds: string[],
): Promise<JsonText<StoreSummary[]>> {
  const query = STORE_SUMMARY_QUERY.where(buildOwnStoreCondition(storeIds));
  return session.readJsonRows(query).then(buildJsonArray);
}

export function listOwnDetails(
  session: Session,
  storeIds: string[],
): Promise<JsonText<StoreDetail[]>> {
  const query = STORE_DETAIL_QUERY.where(buildOwnStoreCondition(storeIds));
  return session.readJsonRows(query).then(buildJsonArray);
}
