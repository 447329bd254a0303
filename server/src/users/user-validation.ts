import type { Role } from "@awning/contract";
import { sql, type Expression, type SqlBool } from "kysely";
import { createValidationError } from "../api-error";
import { buildEmailCondition } from "../auth/company/user-matching";
import type { Database } from "../database/tables";

export interface UserInput {
  name: string;
  username: string;
  employeeNo: string;
  phone: string;
  email: string;
  /** Undefined keeps the current subject. */
  authSubject?: string | null;
  teamId: string;
  roles: Role[];
}

const DUPLICATE_ERRORS = {
  employeeNo: "Someone else has this employee number.",
  email: "Someone else has this e-mail address.",
  username: "Someone else has this username.",
  authSubject: "Someone else has this company sign-in subject.",
};

type IdentifierName = keyof typeof DUPLICATE_ERRORS;

/**
 * Throws a field error for each identifier that a user other than `userId` has. The e-mail address
 * of a deactivated user is free.
 */
export async function assertUniqueIdentifiers(
  database: Database,
  userId: string | null,
  { employeeNo, email, username, authSubject }: Partial<Pick<UserInput, IdentifierName>>,
): Promise<void> {
  const conditions: Record<IdentifierName, Expression<SqlBool>> = {
    employeeNo: sql`employee_no = ${employeeNo}`,
    email: sql`active and ${buildEmailCondition(email ?? null)}`,
    username: sql`username = ${username}`,
    authSubject: sql`auth_subject = ${authSubject}`,
  };
  const queries = Object.entries(conditions).map(
    ([name, condition]) =>
      sql`select ${sql.lit(name)} as name from users where ${condition} and id is distinct from ${userId}`,
  );
  const { rows } = await sql<{
    name: IdentifierName;
  }>`${sql.join(queries, sql` union all `)}`.execute(database);
  if (rows.length > 0) {
    throw createValidationError(
      Object.fromEntries(rows.map(({ name }) => [name, DUPLICATE_ERRORS[name]])),
    );
  }
}
