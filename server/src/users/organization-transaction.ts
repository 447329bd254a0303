import { sql } from "kysely";
import { runAuditedTransaction, type AuditActor, type AuditedContext } from "../audit/transaction";
import type { DatabaseServices } from "../services";
import { listOrphanedStoreOwners, OrphanedStoresError } from "./orphaned-stores";

/**
 * Runs changes to users and teams. If their result leaves stores that no one can work on or
 * transfer, it calls `reassignStores` or, without one, throws an `OrphanedStoresError`.
 */
export function runOrganizationTransaction<
  Result,
  Available extends DatabaseServices,
  Actor extends AuditActor,
>(
  services: Available,
  auditActor: Actor,
  operation: (context: AuditedContext<Available, Actor>) => Promise<Result>,
  reassignStores?: (
    context: AuditedContext<Available, Actor>,
    ownerIds: string[],
  ) => Promise<unknown>,
): Promise<Result> {
  return runAuditedTransaction(services, auditActor, async (context) => {
    const { transaction } = context;
    // Serialises these changes, so that what an operation has checked stays true. Reads continue.
    await sql`lock table teams in share row exclusive mode`.execute(transaction);
    // Stores that are already orphaned must not block an unrelated change.
    const initialOwnerIds = new Set(
      (await listOrphanedStoreOwners(transaction)).map(({ id }) => id),
    );
    const result = await operation(context);
    const owners = (await listOrphanedStoreOwners(transaction)).filter(
      ({ id }) => !initialOwnerIds.has(id),
    );
    if (owners.length > 0) {
      if (!reassignStores) throw new OrphanedStoresError(owners);
      await reassignStores(
        context,
        owners.map(({ id }) => id),
      );
    }
    return result;
  });
}
