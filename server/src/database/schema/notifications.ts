import type { NotificationType } from "@awning/contract";
import type { Generated } from "kysely";
import type { Timestamp } from "./columns";

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    user_id: string;
    created_at: Timestamp;
    read: Generated<boolean>;
    type: NotificationType;
    title: string;
    body: string;
    store_id: string | null;
    application_id: string | null;
  };
  device_tokens: {
    token: string;
    user_id: string;
    session_token_hash: string;
    platform: string;
    updated_at: Timestamp;
  };
}
