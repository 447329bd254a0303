import type { Role } from "@awning/contract";
import { sql } from "kysely";
import type { Database } from "../database/tables";
import type { TransactionContext } from "../database/transaction";
import { createNotFoundError, createValidationError } from "../api-error";
import type { Services } from "../services";
import { runOrganizationTransaction } from "./organization-transaction";

export interface Team {
  id: string;
  name: string;
  leaderId: string | null;
}

const ROLES_WITH_LEADER = sql<Role[]>`array_append(array_remove(roles, 'leader'), 'leader')`;
/** A former leader with no other role becomes a salesperson, and so keeps their own stores. */
const ROLES_WITHOUT_LEADER = sql<Role[]>`
  coalesce(nullif(array_remove(roles, 'leader'), '{}'), '{sales}')`;

export function getTeam(database: Database, teamId: string): Promise<Team> {
  return database
    .selectFrom("teams")
    .select(["id", "name", "leader_id as leaderId"])
    .where("id", "=", teamId)
    .executeTakeFirstOrThrow(() => createNotFoundError(`teamId ${teamId}`));
}

/** Sets `teams.leader_id` and moves the `leader` role from the previous leader to the new one. */
export async function assignLeader(
  { transaction, publishMessage }: TransactionContext,
  team: Team,
  leaderId: string | null,
): Promise<void> {
  if (leaderId === team.leaderId) return;
  if (leaderId) {
    await transaction
      .updateTable("users")
      .set({ roles: ROLES_WITH_LEADER })
      .where((builder) => builder.and({ id: leaderId, team_id: team.id, active: true }))
      .returning("id")
      .executeTakeFirstOrThrow(() =>
        createValidationError({ leaderId: "Only an active member of the team can lead it." }),
      );
    publishMessage({ kind: "accountChanged", userId: leaderId });
  }
  if (team.leaderId) {
    await transaction
      .updateTable("users")
      .set({ roles: ROLES_WITHOUT_LEADER })
      .where("id", "=", team.leaderId)
      .execute();
    publishMessage({ kind: "accountChanged", userId: team.leaderId });
  }
  await transaction
    .updateTable("teams")
    .set({ leader_id: leaderId })
    .where("id", "=", team.id)
    .execute();
}

export function createTeam(services: Services, name: string): Promise<void> {
  return runOrganizationTransaction(services, async ({ transaction }) => {
    await transaction.insertInto("teams").values({ name }).execute();
  });
}

export function updateTeam(services: Services, { id, name, leaderId }: Team): Promise<void> {
  return runOrganizationTransaction(services, async (context) => {
    const team = await getTeam(context.transaction, id);
    await assignLeader(context, team, leaderId);
    if (name === team.name) return;
    await context.transaction.updateTable("teams").set({ name }).where("id", "=", id).execute();
    context.publishMessage({ kind: "syncRequired" });
  });
}
