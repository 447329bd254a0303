import { formatMatchedFields, MAX_DUPLICATE_COUNT, type Duplicate } from "@awning/contract";
import { groupItems } from "../../lib/group-items";

/** Returns the application status, unless the store's own description already implies it. */
function formatApplicationQualifier({ storeStatus, applicationStatus }: Duplicate): string {
  if (applicationStatus === "none") return " (imported)";
  if (storeStatus === "draft" || applicationStatus === "approved") return "";
  return ` (latest application ${applicationStatus})`;
}

/** Describes one store, or `quantity` stores ("3", "At least 7") that match in the same way. */
function describeDuplicate(duplicate: Duplicate, quantity?: string): string {
  const { matchedFields, storeStatus, applicationStatus, isSameOwner } = duplicate;
  const qualifier = formatApplicationQualifier(duplicate);
  const status =
    storeStatus === "draft" && applicationStatus !== "none" ? applicationStatus : storeStatus;
  const owner = isSameOwner ? "the same salesperson" : "another salesperson";
  const subject = quantity
    ? `${quantity} ${status} stores of ${isSameOwner ? owner : "other salespeople"}${qualifier} have`
    : `${status === "active" ? "An" : "A"} ${status} store of ${owner}${qualifier} has`;
  return `${subject} the same ${formatMatchedFields(matchedFields)}.`;
}

/** Returns a line for each kind of match, so that the branches of a chain take one line. */
export function describeDuplicates(duplicates: readonly Duplicate[]): string {
  const countPrefix = duplicates.length >= MAX_DUPLICATE_COUNT ? "At least " : "";
  return groupItems(duplicates, (duplicate) => describeDuplicate(duplicate))
    .map(({ title, items }) =>
      items[1] ? describeDuplicate(items[1], `${countPrefix}${items.length}`) : title,
    )
    .join("\n");
}
