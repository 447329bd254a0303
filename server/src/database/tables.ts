import type {
  ApplicationStatus,
  ApplicationSummary,
  Article,
  LatestApplicationStatus,
  NotificationType,
  Role,
  StoreSnapshot,
  StoreStatus,
} from "@awning/contract";
import type { ColumnType, Generated, GeneratedAlways, JSONColumnType, Kysely } from "kysely";

type Timestamp = ColumnType<Date, Date | string | undefined, Date | string>;

export type LookupKind = "category" | "district";

interface AccountColumns {
  id: Generated<string>;
  username: string;
  password_hash: string;
  failed_login_count: Generated<number>;
  locked_until: Timestamp | null;
}

interface TimelineColumns {
  id: Generated<string>;
  store_id: string;
  at: Timestamp;
  sequence_number: GeneratedAlways<string>;
}

interface MetricColumns {
  date: string;
  new_stores: number;
  submissions: number;
  approvals: number;
  rejections: number;
  approval_hours_sum: string;
}

export interface Tables {
  teams: { id: Generated<string>; name: string; leader_id: string | null };
  users: AccountColumns & {
    auth_subject: string | null;
    name: string;
    employee_no: string;
    phone: string;
    email: string;
    avatar_file_id: string | null;
    team_id: string;
    roles: Role[];
    active: Generated<boolean>;
  };
  company_sign_in_attempts: {
    state_hash: string;
    nonce: string;
    provider_code_verifier: string;
    app_code_challenge: string;
    app_redirect_uri: string;
    expires_at: Timestamp;
  };
  company_sign_in_codes: {
    code_hash: string;
    user_id: string;
    app_code_challenge: string;
    expires_at: Timestamp;
  };
  sessions: { token_hash: string; user_id: string; last_used_at: Timestamp };
  unexpired_sessions: {
    token_hash: string;
    user_id: string;
    name: string;
    team_id: string;
    active: boolean;
    roles: Role[];
  };
  directory_version: { version: string };
  administrators: AccountColumns;
  administrator_sessions: { token_hash: string; administrator_id: string; expires_at: Timestamp };
  articles: {
    id: Generated<string>;
    published_at: Timestamp;
    category: string;
    title: string;
    search_text: string;
    kind: Article["kind"];
    markdown: string | null;
    html: string | null;
    file_id: string | null;
  };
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
  applications: {
    id: Generated<string>;
    store_id: string;
    submitter_id: string;
    submitter_name: string;
    submitted_at: Timestamp;
    version: number;
    is_overdue_notified: Generated<boolean>;
    status: Generated<ApplicationStatus>;
    approver_id: string | null;
    approver_name: string | null;
    decided_at: Timestamp | null;
    reason: string | null;
    snapshot: JSONColumnType<StoreSnapshot>;
  };
  application_events: TimelineColumns & {
    application_id: string;
    version: number;
    actor_id: string;
    actor_name: string;
    from_status: ApplicationStatus | null;
    to_status: ApplicationStatus;
    note: string | null;
  };
  transfers: TimelineColumns & {
    batch_id: string;
    from_user_id: string;
    from_user_name: string;
    to_user_id: string;
    to_user_name: string;
    by_user_id: string;
    by_user_name: string;
    reason: string | null;
  };
  store_status_events: TimelineColumns & {
    administrator_id: string;
    actor_name: string;
    from_status: StoreStatus;
    to_status: StoreStatus;
    note: string;
  };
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
  daily_metrics: MetricColumns & { user_id: string };
  company_daily_metrics: MetricColumns & { shard_index: number };
}

export type Database = Kysely<Tables>;
