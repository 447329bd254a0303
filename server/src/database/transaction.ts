import { sql, type Compilable } from "kysely";
import pg from "pg";
import { REALTIME_CHANNEL, type RealtimeMessage } from "./channel-messages";
import type { Services } from "../services";
import type { Database } from "./tables";

const MAX_ATTEMPT_COUNT = 3;
const DEADLOCK_SQLSTATE = "40P01";

export interface TransactionContext {
  services: Services;
  transaction: Database;
  /** Delivers `message` to every server process if, and after, the transaction commits. */
  publishMessage: (message: RealtimeMessage) => void;
  /** Starts `task` after commit, without delaying the response. A failure is only logged. */
  runAfterCommit: (task: () => Promise<void>) => void;
}

/** `stores_owner_fkey` fails when an administrator renames or moves the owner concurrently. */
function isRetryable(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === DEADLOCK_SQLSTATE || error.constraint === "stores_owner_fkey")
  );
}

/** Runs `operation` in a transaction. It may run again, so it must have no other side effects. */
export async function runTransaction<Result>(
  services: Services,
  database: Database,
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    const payloads: string[] = [];
    const tasks: (() => Promise<void>)[] = [];
    try {
      const result = await database.transaction().execute(async (transaction) => {
        const operationResult = await operation({
          services,
          transaction,
          publishMessage: (message) => payloads.push(JSON.stringify(message)),
          runAfterCommit: (task) => tasks.push(task),
        });
        if (payloads.length > 0) {
          // One NOTIFY per message keeps each payload below the 8,000-byte limit.
          await sql`select count(pg_notify(${REALTIME_CHANNEL}, payload))
            from unnest(${payloads}::text[]) payload`.execute(transaction);
        }
        return operationResult;
      });
      for (const task of tasks) {
        task().catch((error: unknown) => services.logger.error(error, "Post-commit task failed"));
      }
      return result;
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isRetryable(error)) throw error;
    }
  }
}

/** Runs `operation` without row-level security. */
export function runSystemTransaction<Result>(
  services: Services,
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(services, services.systemDatabase, operation);
}

/** Executes a query that was built with `queryBuilder` and returns its first row. */
export async function findRow<Row>(
  database: Database,
  query: Compilable<Row>,
): Promise<Row | undefined> {
  return (await database.executeQuery(query)).rows[0];
}

/** The result of a write that a client id makes repeatable. A repeat has `isCreated` false. */
export interface IdempotentResult<Value> {
  value: Value;
  isCreated: boolean;
}
