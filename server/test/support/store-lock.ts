import { expect } from "vitest";
import { waitForAssertion } from "./assertions";
import { queryRows } from "./records";

export const LOCK_WAITER_QUERY = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

export function waitForLockWaiters(server, waiterCount: number) {
  return waitForAssertion(async () =>
    expect((await queryRows(server.database, LOCK_WAITER_QUERY)).length).toBeGreaterThanOrEqual(
      waiterCount,
    ),
  );
}

/**
 * Locks the store, starts the requests in order until each waits for that lock, runs
 * `beforeRelease`, releases the lock and returns the responses.
 */
export async function queueBehindStoreLock(
  server,
  storeId: string,
  requestFunctions,
  beforeRelease?,
) {
  const pendingResponses = [];
  await server.database.transaction().execute(async (transaction) => {
    await queryRows(transaction, "select from stores where id = $1 for no key update", storeId);
    for (const sendRequest of requestFunctions) {
      await waitForLockWaiters(server, pendingResponses.push(sendRequest()));
    }
    await beforeRelease?.();
  });
  return Promise.all(pendingResponses);
}
