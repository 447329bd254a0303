import { io } from "socket.io-client";
import { expect, onTestFinished } from "vitest";
import { runSystemTransaction } from "../../src/database/transaction";
import { waitForAssertion } from "./assertions";

const BARRIER_EVENT_NAME = "test:barrier";

/** Connects for the rest of the test. `events` collects `[name, payload]` pairs. */
export async function connectSocket(url: string, token: unknown) {
  const socket = io(url, {
    transports: ["websocket"],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const events = [];
  socket.onAny((name, payload) => {
    if (name !== BARRIER_EVENT_NAME) events.push([name, payload]);
  });
  await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));
  return { socket, events };
}

export function waitForEvent(connection, name: string, payload: object) {
  return waitForAssertion(() => expect(connection.events).toContainEqual([name, payload]));
}

export function waitForDisconnection({ socket }) {
  return waitForAssertion(() => expect(socket.connected).toBe(false));
}

/**
 * Removes and returns the events of every transaction committed so far. Delivery follows commit
 * order, so the arrival of a barrier event proves that no earlier event is still in transit.
 */
export async function drainEvents(server, { socket, events }) {
  const barrier = new Promise((resolve) => socket.once(BARRIER_EVENT_NAME, resolve));
  await runSystemTransaction(server.services, async ({ publishMessage }) =>
    publishMessage({ kind: "event", name: BARRIER_EVENT_NAME, payload: {}, rooms: [socket.id] }),
  );
  await barrier;
  return events.splice(0);
}
