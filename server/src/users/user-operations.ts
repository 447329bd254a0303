import { formatRoles, type Role } from "@awning/contract";
import type { Insertable } from "kysely";
import { createNotFoundError, createValidationError } from "../api-error";
import { diffAuditValues, recordAuditEntry, type AuditValues } from "../audit/entries";
import type { AuditedContext } from "../audit/transaction";
import { revokeUserSessions } from "../auth/sessions";
import type { Database, Tables } from "../database/tables";
import { publishUserChange } from "./events";
import { findTeam, getTeam, removeLeaderRole, setLeaderId, type Team } from "./team-operations";
import { assertUniqueIdentifiers, type UserInput } from "./user-validation";

// Call these operations inside `runOrganizationTransaction`. Each throws its field errors before
// its first write, so the transaction can continue after one.

export interface StoredUser extends Required<UserInput> {
  id: string;
  active: boolean;
  isSubjectLinkedByEmail: boolean;
  avatarFileId: string | null;
}

export interface UserUpdateResult {
  isChanged: boolean;
  isSignedOut: boolean;
  leaderlessTeamName: string | null;
}

export function lockUser(transaction: Database, userId: string): Promise<StoredUser> {
  return transaction
    .selectFrom("users")
    .select([
      "id",
      "name",
      "username",
      "employee_no as employeeNo",
      "phone",
      "email",
      "auth_subject as authSubject",
      "is_subject_linked_by_email as isSubjectLinkedByEmail",
      "avatar_file_id as avatarFileId",
      "team_id as teamId",
      "roles",
      "active",
    ])
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(`userId ${userId}`));
}

function buildColumns(user: UserInput): Omit<Insertable<Tables["users"]>, "password_hash"> {
  return {
    name: user.name,
    username: user.username,
    employee_no: user.employeeNo,
    phone: user.phone,
    email: user.email,
    auth_subject: user.authSubject ?? null,
    team_id: user.teamId,
    roles: user.roles,
  };
}

function buildAuditValues(user: UserInput, team: Team): AuditValues {
  return {
    Name: user.name,
    "Employee number": user.employeeNo,
    Phone: user.phone,
    "E-mail": user.email,
    Team: team.name,
    Roles: formatRoles(user.roles),
    Username: user.username,
    "Company sign-in subject": user.authSubject ?? null,
  };
}

async function getChosenTeam(database: Database, teamId: string): Promise<Team> {
  const team = await findTeam(database, teamId);
  if (!team) throw createValidationError({ teamId: "Choose a team." });
  return team;
}

/** Only `updateTeam` replaces a leader. */
function assertNoLeader(team: Team): void {
  if (!team.leaderId) return;
  throw createValidationError({
    roles: `${team.name} already has a leader. You can replace them under Teams.`,
  });
}

/** Returns the new user's id. `passwordHash` is that of a generated, temporary password. */
export async function createUser(
  context: AuditedContext,
  input: UserInput,
  passwordHash: string,
): Promise<string> {
  const { transaction } = context;
  const team = await getChosenTeam(transaction, input.teamId);
  await assertUniqueIdentifiers(transaction, null, input);
  const isLeader = input.roles.includes("leader");
  if (isLeader) assertNoLeader(team);

  const { id } = await transaction
    .insertInto("users")
    .values({ ...buildColumns(input), password_hash: passwordHash, is_password_temporary: true })
    .returning("id")
    .executeTakeFirstOrThrow();
  if (isLeader) await setLeaderId(transaction, team.id, id);
  publishUserChange(context, id, team.id);
  await recordAuditEntry(context, {
    action: "user.created",
    subject: { id, name: input.name },
    newValues: buildAuditValues(input, team),
  });
  return id;
}

function resolveRoles(user: StoredUser, previousTeam: Team, team: Team, roles: Role[]): Role[] {
  if (!roles.includes("leader") || team.leaderId === user.id) return roles;
  if (previousTeam.leaderId === user.id) return removeLeaderRole(roles);
  if (!user.active) {
    throw createValidationError({ roles: "Reactivate them before you make them a leader." });
  }
  assertNoLeader(team);
  return roles;
}

/**
 * A user who changes team takes their stores along, by foreign key cascade, and stops leading. A new
 * e-mail address removes a subject that the previous one linked, and a change of either signs them out.
 */
export async function updateUser(
  context: AuditedContext,
  userId: string,
  input: UserInput,
): Promise<UserUpdateResult> {
  const { transaction } = context;
  const previousUser = await lockUser(transaction, userId);
  const previousTeam = await getTeam(transaction, previousUser.teamId);
  const team = await getChosenTeam(transaction, input.teamId);
  const { authSubject = previousUser.authSubject } = input;
  const isEmailChanged = input.email.toLowerCase() !== previousUser.email.toLowerCase();
  const isLinkedByEmail =
    previousUser.isSubjectLinkedByEmail && authSubject === previousUser.authSubject;
  const user = {
    ...input,
    authSubject: isEmailChanged && isLinkedByEmail ? null : authSubject,
    roles: resolveRoles(previousUser, previousTeam, team, input.roles),
  };
  const oldValues = buildAuditValues(previousUser, previousTeam);
  const newValues = buildAuditValues(user, team);
  if (diffAuditValues(oldValues, newValues).length === 0) {
    return { isChanged: false, isSignedOut: false, leaderlessTeamName: null };
  }
  // An address that two users have shared since release 1.0.0 must not block other changes.
  const email = isEmailChanged ? user.email : undefined;
  await assertUniqueIdentifiers(transaction, userId, { ...user, email });

  const isLeader = user.roles.includes("leader");
  const stopsLeading = previousTeam.leaderId === userId && !isLeader;
  // teams_leader_fkey requires this order when team_id changes.
  if (stopsLeading) await setLeaderId(transaction, previousTeam.id, null);
  await transaction
    .updateTable("users")
    .set({ ...buildColumns(user), is_subject_linked_by_email: isLinkedByEmail && !isEmailChanged })
    .where("id", "=", userId)
    .execute();
  if (isLeader) await setLeaderId(transaction, team.id, userId);

  const isSignedOut = isEmailChanged || user.authSubject !== previousUser.authSubject;
  if (isSignedOut) await revokeUserSessions(context, userId);
  publishUserChange(context, userId, team.id, previousTeam.id);
  const subject = { id: userId, name: user.name };
  await recordAuditEntry(context, { action: "user.updated", subject, oldValues, newValues });
  return {
    isChanged: true,
    isSignedOut,
    leaderlessTeamName: stopsLeading ? previousTeam.name : null,
  };
}
