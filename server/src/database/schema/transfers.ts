import type { TimelineColumns } from "./columns";

export interface TransferTables {
  transfers: TimelineColumns & {
    batch_id: string;
    from_user_id: string;
    from_user_name: string;
    to_user_id: string;
    to_user_name: string;
    by_user_id: string | null;
    administrator_id: string | null;
    by_user_name: string;
    reason: string | null;
  };
}
