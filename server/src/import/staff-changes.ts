import { sql } from "kysely";
import { ApiError } from "../api-error";
import { createTeam } from "../users/team-operations";
import { createUser, updateUser } from "../users/user-operations";
import type { StaffColumnKey } from "./columns";
import { NameIndex } from "./names";
import { createInvalidResult, type RowResult } from "./rows";
import { formatStaffValues, type StaffChange } from "./staff-rows";
import type { ImportContext } from "./table-import";

const PROGRESS_ROW_COUNT = 100;
/** A row may need a later row's change, such as the previous leader stepping down. */
const MAX_PASS_COUNT = 5;

export interface AppliedChanges {
  results: RowResult<StaffColumnKey>[];
  createdUserIds: string[];
  newTeamNames: string[];
}

/** Applies each change with the console's operations. A change that they refuse writes nothing. */
export async function applyStaffChanges(
  context: ImportContext,
  changes: StaffChange[],
  passwordHash: string,
): Promise<AppliedChanges> {
  const { transaction } = context;
  const storedTeams = await transaction.selectFrom("teams").select(["id", "name"]).execute();
  const teams = new NameIndex(storedTeams.map((team) => [team.name, team]));
  const createdUserIds: string[] = [];
  const newTeamNames: string[] = [];

  async function writeChange({
    row,
    member,
    user,
  }: StaffChange): Promise<RowResult<StaffColumnKey>> {
    const knownTeam = teams.get(member.team);
    const team = knownTeam ?? { id: await createTeam(context, member.team), name: member.team };
    const input = { ...member, teamId: team.id };
    let outcome: RowResult["outcome"] = "created";
    if (user) {
      const { isChanged, leaderlessTeamName } = await updateUser(context, user.id, input);
      // A move ends a leadership, so leading the new team is a second change.
      if (leaderlessTeamName && input.roles.includes("leader"))
        await updateUser(context, user.id, input);
      outcome = isChanged ? "updated" : "unchanged";
    } else {
      createdUserIds.push(await createUser(context, input, passwordHash));
    }
    if (!knownTeam) {
      teams.set(team.name, team);
      newTeamNames.push(team.name);
    }
    return {
      rowNumber: row.rowNumber,
      outcome,
      values: formatStaffValues({ ...member, team: team.name }),
    };
  }

  async function applyChange(change: StaffChange): Promise<RowResult<StaffColumnKey>> {
    // An operation validates before it writes, so only a change of two operations needs a savepoint.
    const needsSavepoint = !teams.get(change.member.team) || change.user?.roles.includes("leader");
    if (needsSavepoint) await sql`savepoint staff_change`.execute(transaction);
    const result = await writeChange(change).catch(async (error: unknown) => {
      const errors = error instanceof ApiError && error.details?.fields;
      if (!errors) throw error;
      if (needsSavepoint) await sql`rollback to staff_change`.execute(transaction);
      return createInvalidResult(change.row, errors);
    });
    if (needsSavepoint) await sql`release staff_change`.execute(transaction);
    return result;
  }

  const resultByChange = new Map<StaffChange, RowResult<StaffColumnKey>>();
  let pendingChanges = changes;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    for (const [index, change] of pendingChanges.entries()) {
      if (passIndex === 0 && index % PROGRESS_ROW_COUNT === 0) {
        context.reportProgress({ completedRowCount: index, rowCount: changes.length });
      }
      resultByChange.set(change, await applyChange(change));
    }
    const failedChanges = pendingChanges.filter((change) => resultByChange.get(change)?.errors);
    if (failedChanges.length === pendingChanges.length) break;
    pendingChanges = failedChanges;
  }
  return { results: [...resultByChange.values()], createdUserIds, newTeamNames };
}
