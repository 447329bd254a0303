import type {
  ApplicationSummary,
  LatestApplicationStatus,
  StoreEdit,
  StoreSnapshot,
  StoreStage,
  StoreStatus,
  StoreUpdate,
} from "@awning/contract";
import type { ColumnType, Generated, GeneratedAlways } from "kysely";
import type { TimelineColumns, Timestamp } from "./columns";

export type LookupKind = "category" | "district";

export interface StoreTables {
  lookup_values: {
    kind: LookupKind;
    name: string;
    is_retired: Generated<boolean>;
  };
  search_text_version: { version: number };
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
    indexed_search_text: GeneratedAlways<string | null>;
    name: string;
    category: string;
    contact_name: string;
    contact_phone: string;
    address: string;
    district: string;
    licence_no: string | null;
    photo_paths: Generated<string[]>;
    sync_version: GeneratedAlways<string>;
    imported_at: Timestamp | null;
    approved_snapshot: ColumnType<StoreSnapshot | null, string | null | undefined, never>;
    has_unapproved_changes: GeneratedAlways<boolean>;
    is_archived: Generated<boolean>;
    unseen_update: ColumnType<StoreUpdate | null, never, null>;
    match_keys: GeneratedAlways<string[]>;
    stage: GeneratedAlways<StoreStage>;
    approved_search_text: GeneratedAlways<string | null>;
    credited_team_id: GeneratedAlways<string | null>;
    credited_date: GeneratedAlways<string | null>;
  };
  photos: {
    id: string;
    store_id: string;
    file_id: string;
    thumbnail_file_id: string;
    path: string;
    content_hash: Buffer | null;
  };
  store_edits: TimelineColumns & {
    actor_id: string;
    actor_name: string;
    changes: GeneratedAlways<StoreEdit["changes"]>;
  };
  store_notes: TimelineColumns & { author_id: string; author_name: string; text: string };
  store_status_events: TimelineColumns & {
    administrator_id: string;
    actor_name: string;
    from_status: StoreStatus;
    to_status: StoreStatus;
    note: string;
  };
}
