import { sql } from "kysely";
import { collateName } from "../../database/collation";
import type { Database } from "../../database/tables";
import type { Team } from "../../users/team-operations";
import type { FieldOption } from "../components/Fields";

export interface TeamSummary {
  id: string;
  name: string;
  leaderName: string | null;
  isLeaderActive: boolean | null;
  activeMemberCount: number;
}

export function listTeams(database: Database): Promise<TeamSummary[]> {
  return database
    .selectFrom("teams")
    .leftJoin("users as leaders", "leaders.id", "teams.leader_id")
    .select([
      "teams.id",
      "teams.name",
      "leaders.name as leaderName",
      "leaders.active as isLeaderActive",
      sql<number>`(select count(*)::integer from users where team_id = teams.id and active)`.as(
        "activeMemberCount",
      ),
    ])
    .orderBy(collateName("teams.name"))
    .execute();
}

export function listTeamOptions(database: Database): Promise<FieldOption[]> {
  return database
    .selectFrom("teams")
    .select(["id as value", "name as label"])
    .orderBy(collateName("name"))
    .execute();
}

/** Returns the active members, and the present leader even if deactivated. */
export function listLeaderOptions(database: Database, team: Team): Promise<FieldOption[]> {
  const label = sql<string>`name || ' (' || case when active then employee_no else 'deactivated' end || ')'`;
  return database
    .selectFrom("users")
    .select(["id as value", label.as("label")])
    .where("team_id", "=", team.id)
    .where(sql<boolean>`(active or id = ${team.leaderId})`)
    .orderBy(collateName("name"))
    .execute();
}
