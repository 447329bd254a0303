import { sql } from "kysely";
import pg from "pg";
import { runSystemTransaction, type TransactionContext } from "../database/transaction";
import { createValidationError } from "../api-error";
import type { Services } from "../services";

const DUPLICATE_TEAM_NAME_ERRORS = { name: "Another team has this name." };

const FIELD_ERRORS_BY_CONSTRAINT: Record<string, Record<string, string>> = {
  teams_name_key: DUPLICATE_TEAM_NAME_ERRORS,
  teams_lower_name_key: DUPLICATE_TEAM_NAME_ERRORS,
  users_username_key: { username: "Someone else has this username." },
  users_employee_no_key: { employeeNo: "Someone else has this employee number." },
  users_auth_subject_key: { authSubject: "Someone else has this company sign-in subject." },
  users_team_id_fkey: { teamId: "Choose a team." },
};

/** Runs a change to users or teams. A violated constraint becomes an error of its field. */
export async function runOrganizationTransaction<Result>(
  services: Services,
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  try {
    return await runSystemTransaction(services, async (context) => {
      // Serialises these changes, so that users.roles and teams.leader_id agree. Reads continue.
      await sql`lock table teams in share row exclusive mode`.execute(context.transaction);
      return operation(context);
    });
  } catch (error) {
    const fieldErrors =
      error instanceof pg.DatabaseError && FIELD_ERRORS_BY_CONSTRAINT[error.constraint ?? ""];
    throw fieldErrors ? createValidationError(fieldErrors) : error;
  }
}
