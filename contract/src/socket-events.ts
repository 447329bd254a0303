export interface SocketEventPayloads {
  "store:updated": { storeId: string };
  "application:updated": { applicationId: string; storeId: string };
  "notification:created": { notificationId: string };
  "notification:read": Record<string, never>;
  "sync:required": Record<string, never>;
}

export type SocketEventName = keyof SocketEventPayloads;

export type ServerToClientEvents = {
  [Name in SocketEventName]: (payload: SocketEventPayloads[Name]) => void;
};
