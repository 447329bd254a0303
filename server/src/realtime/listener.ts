import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { CONNECTION_TIMEOUT_MS } from "../database/pool";
import type { Services } from "../services";
import { REALTIME_CHANNEL, type RealtimeMessage } from "../database/channel-messages";

const HEARTBEAT_INTERVAL_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

export interface ListenerHandlers {
  handleMessage: (message: RealtimeMessage) => Promise<void>;
  /** Runs after each LISTEN. Messages published while there was no connection are lost. */
  handleConnect: () => Promise<void>;
}

/**
 * Receives published messages in commit order, one at a time. If the connection or a handler
 * fails, it reconnects. Resolves, once it listens, to a function that stops it.
 */
export async function startListener(
  { settings, logger }: Services,
  { handleMessage, handleConnect }: ListenerHandlers,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const events = new EventTarget();

  async function listenUntilFailure(): Promise<void> {
    const failureController = new AbortController();
    const abortConnection = (reason: unknown): void => failureController.abort(reason);
    stopController.signal.addEventListener("abort", abortConnection);
    let queue = Promise.resolve();
    const enqueueTask = (task: () => Promise<void>): void => {
      // After a failure the chain stays rejected, so no event overtakes a missed revocation.
      queue = queue.then(task);
      queue.catch(abortConnection);
    };
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      application_name: "awning-listener",
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    client.on("error", abortConnection);
    try {
      await client.connect();
      await client.query(`LISTEN ${REALTIME_CHANNEL}`);
      enqueueTask(handleConnect);
      client.on("notification", ({ payload = "" }) => {
        enqueueTask(() => handleMessage(JSON.parse(payload) as RealtimeMessage));
      });
      events.dispatchEvent(new Event("listening"));
      for (;;) {
        await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal: failureController.signal });
        await client.query("SELECT 1");
      }
    } catch (error) {
      if (!stopController.signal.aborted) logger.warn(error, "LISTEN connection failed");
    } finally {
      stopController.signal.removeEventListener("abort", abortConnection);
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    const { signal } = stopController;
    while (!signal.aborted) {
      await listenUntilFailure();
      await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = listenUntilStopped();
  await once(events, "listening");
  return async () => {
    stopController.abort();
    await completion;
  };
}
