import type {
  DuplicateCheck,
  DuplicateCheckRequest,
  MatchedField,
  StoreDuplicateCheck,
} from "@awning/contract";
import { sql } from "kysely";
import { CURRENT_USER_ID, equalsAny, queryBuilder } from "../database/expressions";
import type { Session } from "../database/session";

const OWN_STORE_CHECK_QUERY = queryBuilder
  .selectFrom("stores")
  .select([
    "id as storeId",
    sql<MatchedField[]>`check_duplicates(name, address, contact_phone, licence_no, id)`.as(
      "matchedFields",
    ),
  ])
  .where("owner_id", "=", CURRENT_USER_ID);

export function checkDuplicates(
  session: Session,
  { name, address, contactPhone, licenceNo, storeId }: DuplicateCheckRequest,
): Promise<DuplicateCheck> {
  const parameters = [name, address, contactPhone, licenceNo, storeId].map(
    (value) => value ?? null,
  );
  return session.readRow(
    sql<DuplicateCheck>`(select check_duplicates(${sql.join(parameters)}) as "matchedFields")`,
    "The duplicate check",
  );
}

export function checkOwnStores(
  session: Session,
  storeIds: string[],
): Promise<StoreDuplicateCheck[]> {
  return session.readRows(OWN_STORE_CHECK_QUERY.where(equalsAny("id", storeIds)));
}
