import type { ApplicationSummary, LatestApplicationStatus, StoreStatus } from "@awning/contract";
import type { Generated, GeneratedAlways } from "kysely";
import type { TimelineColumns, Timestamp } from "./columns";

export type LookupKind = "category" | "district";

export interface StoreTables {
  lookup_values: { kind: LookupKind; name: string; is_retired: Generated<boolean> };
  stores: {
    id: string;
    owner_id: string;
    owner_name: string;
    team_id: string;
    creator_id: string;
    created_at: Timestamp;
    updated_at: Timestamp;
    revision: Generated<number>;
    status: Generated<StoreStatus>;
    status_reason: string | null;
    latest_application_status: GeneratedAlways<LatestApplicationStatus>;
    latest_application: GeneratedAlways<ApplicationSummary | null>;
    search_text: string;
    name: string;
    category: string;
    contact_name: string;
    contact_phone: string;
    address: string;
    district: string;
    licence_no: string | null;
    photo_paths: Generated<string[]>;
  };
  photos: {
    id: string;
    store_id: string;
    file_id: string;
    thumbnail_file_id: string;
    path: string;
  };
  store_status_events: TimelineColumns & {
    administrator_id: string;
    actor_name: string;
    from_status: StoreStatus;
    to_status: StoreStatus;
    note: string;
  };
}
