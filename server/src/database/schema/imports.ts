import type { ColumnType, Generated } from "kysely";
import type { Timestamp } from "./columns";

export const IMPORT_KINDS = ["staff", "stores"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];
export type ImportStatus = "checking" | "previewed" | "importing" | "imported" | "failed";

type OptionalJson = ColumnType<object | null, string | null | undefined, string | null>;

export interface ImportTables {
  imports: {
    id: Generated<string>;
    created_at: Timestamp;
    updated_at: Timestamp;
    run_id: Generated<string>;
    kind: ImportKind;
    status: ImportStatus;
    file_name: string;
    selection: ColumnType<object, string | undefined, string>;
    progress: OptionalJson;
    report: OptionalJson;
    error_message: string | null;
    invalid_rows_workbook: Buffer | null;
  };
  import_chunks: { import_id: string; chunk_index: number; content: Buffer };
  imported_users: { user_id: string; import_id: string; is_password_issued: boolean };
  imported_store_identities: {
    store_id: string;
    name: string;
    address: string;
    contact_phone: string;
  };
}
