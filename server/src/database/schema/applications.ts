import type { ApplicationStatus, StoreFieldName, StoreSnapshot } from "@awning/contract";
import type { Generated, JSONColumnType } from "kysely";
import type { TimelineColumns, Timestamp } from "./columns";

export interface ApplicationTables {
  applications: {
    id: Generated<string>;
    store_id: string;
    submitter_id: string;
    submitter_name: string;
    submitter_team_id: Generated<string>;
    submitted_at: Timestamp;
    version: number;
    is_overdue_notified: Generated<boolean>;
    status: Generated<ApplicationStatus>;
    approver_id: string | null;
    approver_name: string | null;
    decided_at: Timestamp | null;
    reason: string | null;
    snapshot: JSONColumnType<StoreSnapshot>;
    submission_note: string | null;
    flagged_fields: Generated<StoreFieldName[]>;
    flagged_photo_paths: Generated<string[]>;
  };
  application_claims: {
    application_id: string;
    approver_id: string;
    approver_name: string;
    expires_at: Date;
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
}
