import type { Role } from "@awning/contract";
import { sql } from "kysely";
import { createNotFoundError, createValidationError } from "../api-error";
import { recordAuditEntry, type AuditValues } from "../audit/entries";
import type { AuditedContext } from "../audit/transaction";
import type { Database } from "../database/tables";

// Call the operations that write inside `runOrganizationTransaction`.

export interface TeamInput {
  id: string;
  name: string;
  leaderId: string | null;
}

export interface Team extends TeamInput {
  /** The leader's name and employee number, because names are not unique. */
  leaderLabel: string | null;
}

export function findTeam(database: Database, teamId: string): Promise<Team | undefined> {
  const leaderLabel = sql<string | null>`
    (select name || ' (' || employee_no || ')' from users where users.id = leader_id)`;
  return database
    .selectFrom("teams")
    .select(["id", "name", "leader_id as leaderId", leaderLabel.as("leaderLabel")])
    .where("id", "=", teamId)
    .executeTakeFirst();
}

export async function getTeam(database: Database, teamId: string): Promise<Team> {
  const team = await findTeam(database, teamId);
  if (!team) throw createNotFoundError(`teamId ${teamId}`);
  return team;
}

/** A former leader with no other role becomes a salesperson, and so keeps their own stores. */
export function removeLeaderRole(roles: Role[]): Role[] {
  const otherRoles = roles.filter((role) => role !== "leader");
  return otherRoles.length > 0 ? otherRoles : ["sales"];
}

/** The caller keeps the `leader` role in `users.roles` in agreement. */
export async function setLeaderId(
  transaction: Database,
  teamId: string,
  leaderId: string | null,
): Promise<void> {
  await transaction
    .updateTable("teams")
    .set({ leader_id: leaderId })
    .where("id", "=", teamId)
    .execute();
}

/** Sets the team's leader and moves the `leader` role from the previous leader to the new one. */
async function replaceLeader(
  { transaction, publishMessage }: AuditedContext,
  team: Team,
  leaderId: string | null,
): Promise<void> {
  const members = await transaction
    .selectFrom("users")
    .select(["id", "roles", "active"])
    .where("team_id", "=", team.id)
    .where("id", "in", [team.leaderId, leaderId])
    .execute();
  if (leaderId && !members.some(({ id, active }) => id === leaderId && active)) {
    throw createValidationError({ leaderId: "Only an active member of the team can lead it." });
  }
  for (const { id, roles } of members) {
    await transaction
      .updateTable("users")
      .set({ roles: id === leaderId ? [...roles, "leader"] : removeLeaderRole(roles) })
      .where("id", "=", id)
      .execute();
    publishMessage({ kind: "accountChanged", userId: id });
  }
  await setLeaderId(transaction, team.id, leaderId);
}

async function assertUniqueName(database: Database, name: string, teamId?: string): Promise<void> {
  const team = await database
    .selectFrom("teams")
    .select("id")
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .executeTakeFirst();
  if (team && team.id !== teamId)
    throw createValidationError({ name: "Another team has this name." });
}

function buildAuditValues(team: Team): AuditValues {
  return { Name: team.name, Leader: team.leaderLabel };
}

/** Returns the new team's id. */
export async function createTeam(context: AuditedContext, name: string): Promise<string> {
  await assertUniqueName(context.transaction, name);
  const team = await context.transaction
    .insertInto("teams")
    .values({ name })
    .returning(["id", "name"])
    .executeTakeFirstOrThrow();
  await recordAuditEntry(context, { action: "team.created", subject: team });
  return team.id;
}

export async function updateTeam(
  context: AuditedContext,
  { id, name, leaderId }: TeamInput,
): Promise<void> {
  const { transaction } = context;
  const team = await getTeam(transaction, id);
  await assertUniqueName(transaction, name, id);
  if (leaderId !== team.leaderId) await replaceLeader(context, team, leaderId);
  if (name !== team.name) {
    await transaction.updateTable("teams").set({ name }).where("id", "=", id).execute();
    context.publishMessage({ kind: "syncRequired" });
  }
  await recordAuditEntry(context, {
    action: "team.updated",
    subject: { id, name },
    oldValues: buildAuditValues(team),
    newValues: buildAuditValues(await getTeam(transaction, id)),
  });
}
