import type {
  MarkNotificationsReadRequest,
  Notification,
  Page,
  PageQuery,
  RegisterDeviceRequest,
} from "@awning/contract";
import { sql } from "kysely";
import {
  CURRENT_TIME,
  CURRENT_USER_ID,
  equalsAny,
  formatTimestamp,
  queryBuilder,
} from "../database/expressions";
import type { JsonText } from "../database/json-text";
import { readPage, type PageOrder } from "../database/pagination";
import type { Session } from "../database/session";
import { runSystemTransaction, type TransactionContext } from "../database/transaction";
import { getUserRoom } from "../realtime/rooms";

const NOTIFICATION_QUERY = queryBuilder
  .selectFrom("notifications")
  .select([
    "id",
    "user_id as userId",
    "type",
    "title",
    "body",
    "store_id as storeId",
    "application_id as applicationId",
    "read",
    formatTimestamp("created_at").as("createdAt"),
  ])
  .where("user_id", "=", CURRENT_USER_ID);

const PAGE_ORDER: PageOrder<Notification> = {
  direction: "desc",
  timestamp: { column: "created_at", getValue: (notification) => notification.createdAt },
};

export function listNotifications(
  session: Session,
  pageQuery: PageQuery,
): Promise<JsonText<Page<Notification>>> {
  return readPage(session, NOTIFICATION_QUERY, PAGE_ORDER, pageQuery);
}

function publishNotificationRead(context: TransactionContext, userId: string): void {
  context.publishMessage({
    kind: "event",
    name: "notification:read",
    payload: {},
    rooms: [getUserRoom(userId)],
  });
}

export function markNotificationsRead(
  session: Session,
  { ids }: MarkNotificationsReadRequest,
): Promise<void> {
  return session.runTransaction(async (context) => {
    const { transaction, actor } = context;
    const query = transaction
      .updateTable("notifications")
      .set({ read: true })
      .where("user_id", "=", actor.id)
      .where(sql<boolean>`not read`);
    const result = await (ids ? query.where(equalsAny("id", ids)) : query).executeTakeFirst();
    if (result.numUpdatedRows > 0n) publishNotificationRead(context, actor.id);
  });
}

/** After a resubmission, marks the store's returns and rejections as read for every recipient. */
export async function resolveDecisionNotifications(
  context: TransactionContext,
  storeId: string,
): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    select distinct resolve_decision_notifications(${storeId}) as "userId"`.execute(
    context.transaction,
  );
  for (const { userId } of rows) publishNotificationRead(context, userId);
}

/** Binds `token` to this session. It replaces the token's previous user and the session's previous token. */
export async function registerDevice(
  session: Session,
  { token, platform }: RegisterDeviceRequest,
): Promise<void> {
  const actor = await session.getActor();
  await runSystemTransaction(session.services, async ({ transaction }) => {
    const lockedSession = await transaction
      .selectFrom("sessions")
      .select("token_hash")
      .where("token_hash", "=", session.tokenHash)
      .forNoKeyUpdate()
      .executeTakeFirst();
    // A concurrent sign-out revoked the session, which also removes its device token.
    if (!lockedSession) return;
    await transaction
      .deleteFrom("device_tokens")
      .where("session_token_hash", "=", session.tokenHash)
      .execute();
    const values = {
      user_id: actor.id,
      session_token_hash: session.tokenHash,
      platform,
      updated_at: CURRENT_TIME,
    };
    await transaction
      .insertInto("device_tokens")
      .values({ token, ...values })
      .onConflict((conflict) => conflict.column("token").doUpdateSet(values))
      .execute();
  });
}
