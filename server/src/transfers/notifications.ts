import { equalsAny } from "../database/expressions";
import type { TransactionContext } from "../database/transaction";
import { createNotifications } from "../notifications/delivery";
import type { TransferBatch, TransferredStore } from "./batch";

/** Ten names and a reason, each of the greatest length, fit a push payload of 4 KB. */
const MAX_NAMED_STORE_COUNT = 10;

function formatStoreNames(stores: TransferredStore[]): string {
  const names = stores
    .map(({ name }) => name)
    .sort(new Intl.Collator("en", { numeric: true }).compare)
    .slice(0, MAX_NAMED_STORE_COUNT);
  const otherCount = stores.length - names.length;
  if (otherCount > 0) names.push(`${otherCount.toLocaleString("en")} more`);
  return new Intl.ListFormat("en-GB").format(names);
}

/** Notifies the target and each active previous owner once. */
export async function notifyTransfer(
  context: TransactionContext,
  { stores, target, actorName, reason }: TransferBatch,
): Promise<void> {
  const recipients = await context.transaction
    .selectFrom("users")
    .select("id")
    .where(equalsAny("id", [target.id, ...new Set(stores.map(({ ownerId }) => ownerId))]))
    .where("active", "=", true)
    .execute();
  const explanation = reason ? `${actorName}: ${reason}` : `Transferred by ${actorName}.`;
  for (const { id } of recipients) {
    const isTarget = id === target.id;
    const affectedStores = isTarget ? stores : stores.filter(({ ownerId }) => ownerId === id);
    const singleStore = affectedStores.length === 1 ? affectedStores[0] : undefined;
    const subject = singleStore
      ? `${singleStore.name} was`
      : `${affectedStores.length.toLocaleString("en")} stores were`;
    await createNotifications(context, [id], {
      type: "transferred",
      title: `${subject} transferred to ${isTarget ? "you" : target.name}`,
      body: singleStore
        ? explanation
        : `${explanation}\nStores: ${formatStoreNames(affectedStores)}`,
      storeId: singleStore?.id ?? null,
      applicationId: null,
    });
  }
}
