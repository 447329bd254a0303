import { randomUUID } from "node:crypto";
import type { PushMessage } from "@awning/contract";
import { sql } from "kysely";
import { equalsAny } from "../database/expressions";
import type { Database } from "../database/tables";
import type { TransactionContext } from "../database/transaction";
import { getUserRoom } from "../realtime/rooms";
import type { Services } from "../services";

export type NotificationContent = Omit<PushMessage, "id" | "userId">;

/** Returns the ids of the store's owner and of their leader, without deactivated users. */
export async function getOwnerAndLeaderIds(
  database: Database,
  store: { ownerId: string; teamId: string },
): Promise<string[]> {
  const leaderId = database.selectFrom("teams").select("leader_id").where("id", "=", store.teamId);
  const users = await database
    .selectFrom("users")
    .select("id")
    .where(sql<boolean>`id in (${store.ownerId}, ${leaderId})`)
    .where("active", "=", true)
    .execute();
  return users.map((user) => user.id);
}

async function sendPushMessages(services: Services, messages: PushMessage[]): Promise<void> {
  if (!services.pushSender) return;
  const userIds = messages.map((message) => message.userId);
  const devices = await services.systemDatabase
    .selectFrom("device_tokens")
    .innerJoin("unexpired_sessions", "token_hash", "session_token_hash")
    .select(["device_tokens.user_id as userId", "token", "platform"])
    .where(equalsAny("device_tokens.user_id", userIds))
    .execute();
  const deliveries = messages.flatMap((message) =>
    devices
      .filter((device) => device.userId === message.userId)
      .map(({ token, platform }) => ({ deviceToken: token, platform, message })),
  );
  if (deliveries.length > 0) await services.pushSender.sendMessages(deliveries);
}

/** Writes one notification per distinct recipient. Socket events and pushes follow the commit. */
export async function createNotifications(
  context: TransactionContext,
  recipientIds: string[],
  content: NotificationContent,
): Promise<void> {
  const userIds = [...new Set(recipientIds)];
  // Ids are generated here because RETURNING cannot read another user's notification.
  const messages = userIds.map((userId) => ({ ...content, id: randomUUID(), userId }));
  await sql`
    insert into notifications (id, user_id, type, title, body, store_id, application_id)
    select id, user_id, ${content.type}, ${content.title}, ${content.body}, ${content.storeId},
      ${content.applicationId}
    from unnest(${messages.map((message) => message.id)}::uuid[], ${userIds}::uuid[])
      as recipients (id, user_id)`.execute(context.transaction);
  for (const { id, userId } of messages) {
    context.publishMessage({
      kind: "event",
      name: "notification:created",
      payload: { notificationId: id },
      rooms: [getUserRoom(userId)],
    });
  }
  context.runAfterCommit(() => sendPushMessages(context.services, messages));
}
