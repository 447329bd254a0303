import { storeFieldsInputSchema } from "@awning/contract";
import { sql } from "kysely";
import * as z from "zod";
import type { LookupKind } from "../database/schema/stores";
import type { Database } from "../database/tables";
import { addLookupValue } from "../stores/lookup-operations";
import type { StoreColumnKey } from "./columns";
import { insertStores, type NewStore } from "./insert-stores";
import { foldText, NameIndex } from "./names";
import { createOwnerSchema } from "./owners";
import {
  compareRepeatedRow,
  createInvalidResult,
  parseRow,
  type RowResult,
  type SourceRow,
} from "./rows";
import { buildIdentityKey, readIdentityKeys } from "./store-identities";
import type { ImportContext, TableImport } from "./table-import";

const BATCH_SIZE = 500;
const STATUS_LABELS = { active: "Active", draft: "Draft" };

const statusSchema = z
  .string()
  .transform((text) => foldText(text) || "active")
  .pipe(z.enum(["active", "draft"], "Use Active or Draft, or leave it empty for Active."));

interface LookupList {
  kind: LookupKind;
  newNames: string[];
  /** Returns the list's spelling of `name`, or adds it to `newNames`. */
  resolveName: (name: string) => string;
}

async function readLookupList(database: Database, kind: LookupKind): Promise<LookupList> {
  const values = await database
    .selectFrom("lookup_values")
    .select("name")
    .where("kind", "=", kind)
    .execute();
  const names = new NameIndex(values.map(({ name }) => [name, name]));
  const newNames: string[] = [];
  const resolveName = (name: string): string => {
    const knownName = names.get(name);
    if (knownName !== undefined) return knownName;
    names.set(name, name);
    newNames.push(name);
    return name;
  };
  return { kind, newNames, resolveName };
}

function formatStore(store: NewStore): RowResult<StoreColumnKey>["values"] {
  const { name, username } = store.owner;
  return { ...store, owner: `${name} (${username})`, status: STATUS_LABELS[store.status] };
}

export async function importStores(
  context: ImportContext,
  rows: SourceRow<StoreColumnKey>[],
): Promise<TableImport> {
  const { transaction } = context;
  const schema = storeFieldsInputSchema.extend({
    owner: await createOwnerSchema(transaction),
    status: statusSchema,
  });
  // A name that is new now must still be new when it is added. Reads continue.
  await sql`lock table lookup_values in share row exclusive mode`.execute(transaction);
  const categories = await readLookupList(transaction, "category");
  const districts = await readLookupList(transaction, "district");
  const existingKeys = await readIdentityKeys(
    transaction,
    rows.map(({ values }) => values),
  );
  const createdResultByKey = new Map<string, RowResult<StoreColumnKey>>();
  const results: RowResult<StoreColumnKey>[] = [];
  const newStores: NewStore[] = [];

  function checkRow(row: SourceRow<StoreColumnKey>): RowResult<StoreColumnKey> {
    const { rowNumber } = row;
    const key = buildIdentityKey(row.values);
    // This precedes validation: an existing store may be closed, or have a deactivated owner.
    if (existingKeys.has(key)) return { rowNumber, outcome: "unchanged", values: row.values };
    const { data: store, errors } = parseRow(schema, row);
    if (errors) return createInvalidResult(row, errors);
    const earlierResult = createdResultByKey.get(key);
    if (earlierResult) return compareRepeatedRow(row, formatStore(store), earlierResult, "store");

    store.category = categories.resolveName(store.category);
    store.district = districts.resolveName(store.district);
    const result = { rowNumber, outcome: "created" as const, values: formatStore(store) };
    createdResultByKey.set(key, result);
    newStores.push(store);
    return result;
  }

  /** Checks every row, and yields the new stores for as long as the import can commit. */
  function* generateBatches(): Generator<NewStore[]> {
    let isSaving = true;
    for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
      context.reportProgress({ completedRowCount: offset, rowCount: rows.length });
      const batchResults = rows.slice(offset, offset + BATCH_SIZE).map(checkRow);
      results.push(...batchResults);
      isSaving &&= context.canCommit(batchResults);
      const stores = newStores.splice(0);
      if (isSaving && stores.length > 0) yield stores;
    }
  }

  await insertStores(transaction, generateBatches(), rows.length);
  return {
    results,
    newNames: { category: categories.newNames, district: districts.newNames },
    completeWrites: async () => {
      for (const { kind, newNames } of [categories, districts]) {
        for (const name of newNames) await addLookupValue(context, kind, name);
      }
      if (createdResultByKey.size > 0) context.publishMessage({ kind: "syncRequired" });
    },
  };
}
