import { recordAuditEntry } from "../audit/entries";
import { runAuditedTransaction, type AuditActor } from "../audit/transaction";
import { generatePassword, hashPassword } from "../auth/passwords";
import { setUserPassword } from "../auth/sessions";
import { collateName } from "../database/collation";
import type { DatabaseServices } from "../services";
import { writeWorkbook, type OutputColumn } from "../spreadsheets/write-workbook";
import { STAFF_COLUMNS } from "./columns";
import { IMPORTED_USER_QUERY, linkImportedUsers, lockImportedUsers } from "./imported-users";

const PROFILE_KEYS = ["name", "employeeNo", "team", "email", "username"] as const;

type Credentials = Record<(typeof PROFILE_KEYS)[number] | "password", string>;

const PASSWORD_COLUMNS: OutputColumn<Credentials>[] = [
  ...PROFILE_KEYS.map((key) => ({
    ...STAFF_COLUMNS[key],
    getValue: (row: Credentials) => row[key],
  })),
  { heading: "Temporary password", getValue: (row) => row.password },
];

export interface PasswordRequest {
  importId: string;
  maxUserCount: number;
  /** Runs before the commit. If it throws, no password is issued. */
  saveWorkbook?: (workbook: Buffer) => Promise<void>;
}

/** Gives the import's pending users temporary passwords. Returns null if there is no such user. */
export async function issuePasswords(
  services: DatabaseServices,
  auditActor: AuditActor,
  { importId, maxUserCount, saveWorkbook }: PasswordRequest,
): Promise<Buffer | null> {
  const query = IMPORTED_USER_QUERY.innerJoin("teams", "teams.id", "users.team_id")
    .select([
      "users.id",
      "users.name",
      "employee_no as employeeNo",
      "teams.name as team",
      "email",
      "username",
    ])
    .where("import_id", "=", importId)
    .where("is_password_issued", "=", false)
    .orderBy(collateName("teams.name"))
    .orderBy(collateName("users.name"))
    .limit(maxUserCount);
  const { rows: users } = await services.systemDatabase.executeQuery(query);
  // Hashing is slow, so it precedes the locks.
  const candidates = await Promise.all(
    users.map(async (user) => {
      const password = generatePassword();
      return { ...user, password, passwordHash: await hashPassword(password) };
    }),
  );
  return runAuditedTransaction(services, auditActor, async (context) => {
    const { transaction } = context;
    const pendingUserIds = new Set(await lockImportedUsers(transaction, importId, false));
    const rows = candidates.filter(({ id }) => pendingUserIds.has(id));
    if (rows.length === 0) return null;
    for (const { id, passwordHash } of rows) {
      await setUserPassword(transaction, id, { passwordHash, isTemporary: true });
    }
    await linkImportedUsers(
      transaction,
      importId,
      rows.map(({ id }) => id),
      true,
    );
    await recordAuditEntry(context, {
      action: "file.exported",
      subject: { name: "temporary passwords" },
      newValues: { Rows: String(rows.length) },
    });
    const workbook = await writeWorkbook({ name: "Passwords", columns: PASSWORD_COLUMNS, rows });
    await saveWorkbook?.(workbook);
    return workbook;
  });
}
