import type { StoreSummary } from "@awning/contract";
import { hasErrorCode, NetworkError } from "../../api/api-error";
import { getErrorMessage } from "../../api/error-messages";
import { formatCount } from "../../lib/format-text";
import { groupItems } from "../../lib/group-items";

export const OFFLINE_TRANSFER_MESSAGE = "You need a connection to transfer.";

/** Returns "2 stores from Lin Wei, 1 store from Ana Costa.", and a note on pending applications. */
export function describeSelection(stores: StoreSummary[]): string {
  if (stores.length === 0) return "No store is selected.";
  const ownersText = groupItems(stores, (store) => store.ownerName)
    .map(({ title, items }) => `${formatCount(items.length, "store")} from ${title}`)
    .join(", ");
  return stores.some((store) => store.latestApplication?.status === "pending")
    ? `${ownersText}. Pending applications stay open and go to the new owner.`
    : `${ownersText}.`;
}

export function describeSkippedStores(
  targetName: string,
  skippedCount: number,
  remainingCount: number,
): string {
  return remainingCount === 0
    ? `${targetName} already owns ${skippedCount === 1 ? "this store" : "these stores"}. Choose another member.`
    : `${targetName} already owns ${skippedCount} of these, so only ${formatCount(remainingCount, "store")} will move.`;
}

/** Returns the stores that failed a transfer because they were deleted or left the team. */
export function getMissingStoreIds(error: unknown): string[] {
  // FORBIDDEN: a leader who is also an approver still sees a pending store that left the team.
  return hasErrorCode(error, "NOT_FOUND", "FORBIDDEN") ? (error.details.storeIds ?? []) : [];
}

export function getTransferErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return "The server didn't confirm the transfer. It is safe to try again.";
  }
  if (hasErrorCode(error, "ALREADY_OWNER")) {
    return "Nothing was transferred, because a store changed owner after you selected it.";
  }
  const missingCount = getMissingStoreIds(error).length;
  return missingCount > 0
    ? `Nothing was transferred. ${formatCount(missingCount, "store was", "stores were")} deleted or left your team, and ${missingCount === 1 ? "is" : "are"} no longer selected.`
    : `Couldn't transfer. ${getErrorMessage(error)}`;
}
