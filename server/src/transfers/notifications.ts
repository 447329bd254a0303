import type { StoreSummary } from "@awning/contract";
import type { UserTransactionContext } from "../database/session";
import { createNotifications } from "../notifications/delivery";

export interface TeamMember {
  id: string;
  name: string;
  active: boolean;
}

/** Notifies the target and each active previous owner once. `stores` have their previous owners. */
export async function notifyTransfer(
  context: UserTransactionContext,
  stores: StoreSummary[],
  members: TeamMember[],
  target: TeamMember,
  reason: string | null,
): Promise<void> {
  for (const member of members) {
    const isTarget = member.id === target.id;
    const affectedStores = isTarget
      ? stores
      : stores.filter(({ ownerId }) => ownerId === member.id);
    if (!member.active || affectedStores.length === 0) continue;
    const singleStore = affectedStores.length === 1 ? affectedStores[0] : undefined;
    const subject = singleStore
      ? `${singleStore.name} was`
      : `${affectedStores.length} stores were`;
    await createNotifications(context, [member.id], {
      type: "transferred",
      title: `${subject} transferred to ${isTarget ? "you" : target.name}`,
      body: reason ? `${context.actor.name}: ${reason}` : `Transferred by ${context.actor.name}.`,
      storeId: singleStore?.id ?? null,
      applicationId: null,
    });
  }
}
