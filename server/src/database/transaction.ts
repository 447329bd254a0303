import { sql, type Compilable } from "kysely";
import { REALTIME_CHANNEL, type RealtimeMessage } from "./channel-messages";
import type { DatabaseServices, Services } from "../services";
import { isRetryable } from "./errors";
import { buildConnectionAssertion } from "./pool";
import type { Database } from "./tables";

/** Each attempt queues for a connection again, so a blocked write lets other requests pass. */
const MAX_ATTEMPT_COUNT = 3;

export interface TransactionContext<Available extends DatabaseServices = Services> {
  services: Available;
  transaction: Database;
  /** Delivers `message` to every server process if, and after, the transaction commits. */
  publishMessage: (message: RealtimeMessage) => void;
  /** Starts `task` after commit, without delaying the response. A failure is only logged. */
  runAfterCommit: (task: () => Promise<void>) => void;
}

/** Runs `operation` in a transaction. It may run again, so it must have no other side effects. */
export async function runTransaction<Result, Available extends DatabaseServices = Services>(
  services: Available,
  database: Database,
  operation: (context: TransactionContext<Available>) => Promise<Result>,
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
export function runSystemTransaction<Result, Available extends DatabaseServices = Services>(
  services: Available,
  operation: (context: TransactionContext<Available>) => Promise<Result>,
): Promise<Result> {
  return runTransaction(services, services.systemDatabase, async (context) => {
    const assertion = buildConnectionAssertion("system", services.settings);
    await sql`select ${assertion}`.execute(context.transaction);
    return operation(context);
  });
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
