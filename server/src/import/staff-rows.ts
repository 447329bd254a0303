import { isDeepStrictEqual } from "node:util";
import { formatRoles, ROLE_LABELS, ROLES, type Role } from "@awning/contract";
import * as z from "zod";
import { queryBuilder } from "../database/expressions";
import type { Database } from "../database/tables";
import { teamNameSchema, USER_FIELD_SCHEMAS } from "../users/field-schemas";
import type { StaffColumnKey } from "./columns";
import { foldLabel, foldText, NameIndex } from "./names";
import { createInvalidResult, parseRow, type RowResult, type SourceRow } from "./rows";

export type StaffValues = Record<Exclude<StaffColumnKey, "roles">, string> & { roles: Role[] };

/** A valid row that differs from what is stored. */
export interface StaffChange {
  row: SourceRow<StaffColumnKey>;
  member: StaffValues;
  /** Absent for a new user. */
  user?: { id: string; teamId: string; roles: Role[] };
}

type ParsedRow = Pick<RowResult<StaffColumnKey>, "rowNumber" | "values">;

interface StaffPlan {
  changes: StaffChange[];
  /** The rows that are invalid or unchanged. */
  results: RowResult[];
  /** Rows with the employee number of an earlier row, on whose result theirs depends. */
  repetitions: {
    row: SourceRow<StaffColumnKey>;
    values: ParsedRow["values"];
    earlierRow: ParsedRow;
  }[];
  existingUserIds: string[];
}

export const STAFF_QUERY = queryBuilder
  .selectFrom("users")
  .innerJoin("teams", "teams.id", "users.team_id")
  .select(["users.id", "users.name", "employee_no as employeeNo", "phone", "email"])
  .select(["team_id as teamId", "teams.name as team", "roles", "username", "active"]);

const ROLE_SEPARATOR_PATTERN = /[,;/|+&、\n]|\band\b/i;
const ROLE_BY_LABEL = new Map(
  ROLES.flatMap((role) =>
    [role, ROLE_LABELS[role]].map((label) => [foldLabel(label), role] as const),
  ),
);
const ROLE_HINT = `Use ${ROLE_LABELS.sales}, ${ROLE_LABELS.leader} or ${ROLE_LABELS.approver}, with commas between them.`;

function findRole(name: string): Role | undefined {
  return ROLE_BY_LABEL.get(foldLabel(name));
}

const rolesSchema = z.string().transform((text, context) => {
  const names = text
    .normalize("NFKC")
    .split(ROLE_SEPARATOR_PATTERN)
    .map((name) => name.trim())
    .filter(Boolean);
  const unknownName = names.find((name) => !findRole(name));
  if (unknownName !== undefined || names.length === 0) {
    const cause = unknownName
      ? `“${unknownName.slice(0, 50)}” isn't a role.`
      : "Enter at least one role.";
    context.addIssue({ code: "custom", message: `${cause} ${ROLE_HINT}` });
  }
  return ROLES.filter((role) => names.some((name) => findRole(name) === role));
});

const staffRowSchema = z.object({
  ...USER_FIELD_SCHEMAS,
  team: teamNameSchema,
  roles: rolesSchema,
  username: z.preprocess((text) => text || undefined, USER_FIELD_SCHEMAS.username.optional()),
});

export function formatStaffValues(member: StaffValues): Record<StaffColumnKey, string> {
  const { name, employeeNo, phone, email, team, username } = member;
  return { name, employeeNo, phone, email, team, roles: formatRoles(member.roles), username };
}

/** Separates the rows that need a write from those whose result is already known. */
export async function planStaffChanges(
  database: Database,
  rows: SourceRow<StaffColumnKey>[],
): Promise<StaffPlan> {
  const { rows: storedUsers } = await database.executeQuery(STAFF_QUERY);
  const users = new NameIndex(storedUsers.map((user) => [user.employeeNo, user]));
  const earlierRowByKey = new Map<string, ParsedRow>();
  const plan: StaffPlan = { changes: [], results: [], repetitions: [], existingUserIds: [] };

  for (const row of rows) {
    const { rowNumber } = row;
    const { data, errors } = parseRow(staffRowSchema, row);
    if (errors) {
      plan.results.push(createInvalidResult(row, errors));
      continue;
    }
    const user = users.get(data.employeeNo);
    const member = {
      ...data,
      employeeNo: user?.employeeNo ?? data.employeeNo,
      username:
        data.username ?? user?.username ?? USER_FIELD_SCHEMAS.username.parse(data.employeeNo),
    };
    const values = formatStaffValues(member);
    const key = user?.id ?? foldText(member.employeeNo);
    const earlierRow = earlierRowByKey.get(key);
    if (earlierRow) {
      plan.repetitions.push({ row, values, earlierRow });
      continue;
    }
    earlierRowByKey.set(key, { rowNumber, values });
    if (user) plan.existingUserIds.push(user.id);
    if (user && isDeepStrictEqual(formatStaffValues(user), values)) {
      plan.results.push({ rowNumber, outcome: "unchanged", values });
    } else {
      plan.changes.push({ row, member, user });
    }
  }
  return plan;
}
