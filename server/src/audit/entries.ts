import { buildSearchText } from "@awning/contract";
import type { AuditChange } from "../database/schema/audit";
import type { AuditAction } from "./actions";
import type { AuditedContext } from "./transaction";

/** Values by label, both as the audit page shows them. Never include a password or its hash. */
export type AuditValues = Record<string, string | null>;

export interface AuditEntryInput {
  action: AuditAction;
  subject: { id?: string; name: string };
  oldValues?: AuditValues;
  newValues?: AuditValues;
}

export function diffAuditValues(
  oldValues: AuditValues = {},
  newValues: AuditValues = {},
): AuditChange[] {
  return Object.keys({ ...oldValues, ...newValues })
    .map((label) => ({
      label,
      oldValue: oldValues[label] ?? null,
      newValue: newValues[label] ?? null,
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}

/** Records the values that differ. If `oldValues` equals `newValues`, it records no entry. */
export async function recordAuditEntry(
  { transaction, auditActor }: Pick<AuditedContext, "transaction" | "auditActor">,
  { action, subject, oldValues, newValues }: AuditEntryInput,
): Promise<void> {
  const changes = diffAuditValues(oldValues, newValues);
  if (oldValues && changes.length === 0) return;
  const isCommand = "command" in auditActor;
  const actorName = isCommand ? auditActor.command : auditActor.username;
  await transaction
    .insertInto("audit_entries")
    .values({
      administrator_id: isCommand ? null : auditActor.id,
      actor_name: actorName,
      action,
      subject_id: subject.id ?? null,
      subject_name: subject.name,
      search_text: buildSearchText([actorName, subject.name]),
      changes: JSON.stringify(changes),
    })
    .execute();
}
