import { runAuditedTransaction, type AdministratorContext } from "../audit/transaction";
import { lockStoresForReassignment, reassignStores } from "../transfers/reassignment";
import { runOrganizationTransaction } from "../users/organization-transaction";
import { resolveNewOwner } from "../users/owner-candidates";
import type { AdminContext } from "./environment";
import { formatStoreCount } from "./formatting";

type Operation<Result> = (context: AdministratorContext) => Promise<Result>;

/** Runs `operation` in a transaction, on behalf of the signed-in administrator. */
export function runChange<Result>(
  context: AdminContext,
  operation: Operation<Result>,
): Promise<Result> {
  return runAuditedTransaction(context.get("services"), context.get("administrator"), operation);
}

/** For users, teams and owners. `newOwnerText` names who gets the stores that `operation` orphans. */
export function runOrganizationChange<Result>(
  context: AdminContext,
  newOwnerText: string | null,
  operation: Operation<Result>,
): Promise<Result> {
  const reassignOrphanedStores = async (
    change: AdministratorContext,
    ownerIds: string[],
  ): Promise<void> => {
    const newOwner = await resolveNewOwner(change.transaction, newOwnerText ?? "");
    let storeCount = 0;
    for (const ownerId of ownerIds) {
      const stores = await lockStoresForReassignment(change.transaction, "owner_id", ownerId);
      await reassignStores(change, stores, newOwner, null);
      storeCount += stores.length;
    }
    context.set(
      "reassignmentMessage",
      `Reassigned ${formatStoreCount(storeCount)} to ${newOwner.name}.`,
    );
  };
  return runOrganizationTransaction(
    context.get("services"),
    context.get("administrator"),
    operation,
    newOwnerText ? reassignOrphanedStores : undefined,
  );
}
