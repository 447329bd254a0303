import { createNotFoundError, createValidationError } from "../api-error";
import { recordAuditEntry, type AuditValues } from "../audit/entries";
import type { AuditedContext } from "../audit/transaction";
import type { LookupKind } from "../database/schema/stores";
import type { Database } from "../database/tables";
import { renameValueInStores } from "./lookup-renaming";
import { buildLookupCondition } from "./lookup-values";

export interface LookupValue {
  name: string;
  isRetired: boolean;
}

function lockLookupValue(
  transaction: Database,
  kind: LookupKind,
  name: string,
): Promise<LookupValue | undefined> {
  return transaction
    .selectFrom("lookup_values")
    .select(["name", "is_retired as isRetired"])
    .where(buildLookupCondition(kind, name))
    .forUpdate()
    .executeTakeFirst();
}

function buildAuditValues({ name, isRetired }: LookupValue): AuditValues {
  return { Name: name, Status: isRetired ? "Retired" : "In use" };
}

async function updateLookupValue(
  context: AuditedContext,
  kind: LookupKind,
  previousValue: LookupValue,
  value: LookupValue,
): Promise<void> {
  await context.transaction
    .updateTable("lookup_values")
    .set({ name: value.name, is_retired: value.isRetired })
    .where((builder) => builder.and({ kind, name: previousValue.name }))
    .execute();
  context.publishMessage({ kind: "syncRequired" });
  await recordAuditEntry(context, {
    action: `${kind}.updated`,
    subject: value,
    oldValues: buildAuditValues(previousValue),
    newValues: buildAuditValues(value),
  });
}

/** Throws a field error if the list has `name` in any letter case. */
export async function addLookupValue(
  context: AuditedContext,
  kind: LookupKind,
  name: string,
): Promise<void> {
  const subject = await context.transaction
    .insertInto("lookup_values")
    .values({ kind, name })
    .onConflict((conflict) => conflict.doNothing())
    .returning("name")
    .executeTakeFirstOrThrow(() =>
      createValidationError({ name: `This ${kind} is already in the list.` }),
    );
  context.publishMessage({ kind: "syncRequired" });
  await recordAuditEntry(context, { action: `${kind}.created`, subject });
}

/**
 * Adds `name`. If the list has it in another letter case, it restores that value, renames it in
 * the list and in every store, and returns its previous name.
 */
export async function addOrRenameLookupValue(
  context: AuditedContext,
  kind: LookupKind,
  name: string,
): Promise<string | null> {
  const value = await lockLookupValue(context.transaction, kind, name);
  if (!value || value.name === name) {
    await addLookupValue(context, kind, name);
    return null;
  }
  await updateLookupValue(context, kind, value, { name, isRetired: false });
  await renameValueInStores(context.transaction, kind, value.name, name);
  return value.name;
}

export async function setLookupValueRetired(
  context: AuditedContext,
  kind: LookupKind,
  name: string,
  isRetired: boolean,
): Promise<void> {
  const value = await lockLookupValue(context.transaction, kind, name);
  if (!value) throw createNotFoundError(`${kind} ${name}`);
  await updateLookupValue(context, kind, value, { ...value, isRetired });
}
