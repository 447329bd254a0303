import type { Generated, GeneratedAlways, JSONColumnType } from "kysely";
import type { Timestamp } from "./columns";

export interface AuditChange {
  label: string;
  oldValue: string | null;
  newValue: string | null;
}

export interface AuditTables {
  audit_entries: {
    id: Generated<string>;
    sequence_number: GeneratedAlways<string>;
    at: Timestamp;
    administrator_id: string | null;
    actor_name: string;
    action: string;
    subject_id: string | null;
    subject_name: string;
    search_text: string;
    changes: JSONColumnType<AuditChange[]>;
  };
}
