import { formatMatchedFields, MAX_DUPLICATE_COUNT, type Duplicate } from "@awning/contract";

/** Describes one store, or `quantity` stores ("3", "At least 7") that match in the same way. */
function describeDuplicate(
  { matchedFields, storeStatus, applicationStatus, isSameOwner }: Duplicate,
  quantity?: string,
): string {
  const status =
    storeStatus === "draft" && applicationStatus !== "none" ? applicationStatus : storeStatus;
  const owner = isSameOwner ? "the same salesperson" : "another salesperson";
  const subject = quantity
    ? `${quantity} ${status} stores of ${isSameOwner ? owner : "other salespeople"} have`
    : `${status === "active" ? "An" : "A"} ${status} store of ${owner} has`;
  return `${subject} the same ${formatMatchedFields(matchedFields)}.`;
}

/** Returns a line for each kind of match, so that the branches of a chain take one line. */
export function describeDuplicates(duplicates: readonly Duplicate[]): string {
  const groups = new Map<string, { duplicate: Duplicate; count: number }>();
  for (const duplicate of duplicates) {
    const description = describeDuplicate(duplicate);
    groups.set(description, { duplicate, count: (groups.get(description)?.count ?? 0) + 1 });
  }
  const countPrefix = duplicates.length >= MAX_DUPLICATE_COUNT ? "At least " : "";
  return Array.from(groups, ([description, { duplicate, count }]) =>
    count === 1 ? description : describeDuplicate(duplicate, `${countPrefix}${count}`),
  ).join("\n");
}
