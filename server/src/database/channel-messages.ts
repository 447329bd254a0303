import type { SocketEventName, SocketEventPayloads } from "@awning/contract";

export const REALTIME_CHANNEL = "awning_realtime";

type EventMessage = {
  [Name in SocketEventName]: {
    kind: "event";
    name: Name;
    payload: SocketEventPayloads[Name];
    /** Non-empty, because socket.io broadcasts to every socket when given no room. */
    rooms: [string, ...string[]];
  };
}[SocketEventName];

/** Publish it after changing a user's sessions, roles, team, leadership or `active` flag. */
interface AccountChangedMessage {
  kind: "accountChanged";
  userId: string;
}

/** Makes every connected app refetch, as after a change to categories or articles. */
interface SyncRequiredMessage {
  kind: "syncRequired";
}

export type RealtimeMessage = EventMessage | AccountChangedMessage | SyncRequiredMessage;
