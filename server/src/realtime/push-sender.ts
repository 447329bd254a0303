import type { PushMessage } from "@awning/contract";

export interface PushDelivery {
  deviceToken: string;
  platform: string;
  message: PushMessage;
}

/** Connects a push vendor. It is called after commit; a rejection is logged and not retried. */
export interface PushSender {
  sendMessages(deliveries: PushDelivery[]): Promise<void>;
}
