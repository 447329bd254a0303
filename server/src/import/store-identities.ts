import { normalizePhone, type StoreFields } from "@awning/contract";
import { sql } from "kysely";
import type { Database } from "../database/tables";
import { foldText } from "./names";

type StoreIdentity = Pick<StoreFields, "name" | "address" | "contactPhone">;

export function buildIdentityKey({ name, address, contactPhone }: StoreIdentity): string {
  return [foldText(name), foldText(address), normalizePhone(contactPhone)].join("\n");
}

/** Returns the keys that stores have, or were approved or imported with, for the phones of `candidates`. */
export async function readIdentityKeys(
  database: Database,
  candidates: StoreIdentity[],
): Promise<Set<string>> {
  const phones = candidates
    .map(({ contactPhone }) => normalizePhone(contactPhone))
    .filter((phone) => /^\d+$/.test(phone));
  const { rows } = await sql<StoreIdentity>`
    select name, address, contact_phone as "contactPhone" from (
      select name, address, contact_phone from stores
      union all
      select name, address, contact_phone from imported_store_identities
      union all
      select snapshot ->> 'name', snapshot ->> 'address', snapshot ->> 'contactPhone'
      from applications where status = 'approved'
    ) identities
    where contact_phone in (select unnest(${phones}::text[]))`.execute(database);
  return new Set(rows.map(buildIdentityKey));
}
