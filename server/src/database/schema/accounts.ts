import type { Role } from "@awning/contract";
import type { Generated } from "kysely";
import type { Timestamp } from "./columns";

interface AccountColumns {
  id: Generated<string>;
  username: string;
  password_hash: string;
  failed_login_count: Generated<number>;
  locked_until: Timestamp | null;
}

export interface AccountTables {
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
    has_signed_in: Generated<boolean>;
    is_password_temporary: Generated<boolean>;
    is_subject_linked_by_email: Generated<boolean>;
  };
  team_changes: { user_id: string; at: Timestamp; previous_team_id: string };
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
    auth_subject: string;
    app_code_challenge: string;
    expires_at: Timestamp;
  };
  sessions: {
    token_hash: string;
    user_id: string;
    last_used_at: Timestamp;
    is_company_sign_in: Generated<boolean>;
  };
  unexpired_sessions: {
    token_hash: string;
    last_used_at: Timestamp;
    user_id: string;
    name: string;
    team_id: string;
    active: boolean;
    roles: Role[];
  };
  directory_version: { version: string };
  administrators: AccountColumns;
  administrator_sessions: { token_hash: string; administrator_id: string; expires_at: Timestamp };
}
