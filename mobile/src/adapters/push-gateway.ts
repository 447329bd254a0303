import type { PushMessage } from "@awning/contract";

export type PushPermission = "granted" | "denied";
export type PushMessageHandler = (message: PushMessage) => void;

/** Connects a push vendor: the receiving end of the server's `PushSender`. */
export interface PushGateway {
  /** Resolves to this device's token. A rejection is retried. */
  register(): Promise<string>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: PushMessageHandler): () => void;
  /** Reports whether messages may be displayed. It must not prompt the user. */
  permission(): Promise<PushPermission>;
}
