import { sql } from "kysely";
import type { Database } from "../../database/tables";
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
    .orderBy("teams.name")
    .execute();
}

export function listTeamOptions(database: Database): Promise<FieldOption[]> {
  return database
    .selectFrom("teams")
    .select(["id as value", "name as label"])
    .orderBy("name")
    .execute();
}
