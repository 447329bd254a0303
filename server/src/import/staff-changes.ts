import { sql } from "kysely";
import { ApiError } from "../api-error";
import { createTeam } from "../users/team-operations";
import { createUser, updateUser } from "../users/user-operations";
import type { UserInput } from "../users/user-validation";
import type { StaffColumnKey } from "./columns";
import { NameIndex } from "./names";
import { createInvalidResult, type RowErrors, type RowResult } from "./rows";
import { formatStaffValues, type StaffChange } from "./staff-rows";
import type { ImportContext } from "./table-import";

const PROGRESS_ROW_COUNT = 100;
/** A row may need a later row's change, such as the removal of the previous leader. */
const MAX_PASS_COUNT = 5;

export interface AppliedChanges {
  results: RowResult<StaffColumnKey>[];
  createdUserIds: string[];
  newTeamNames: string[];
  /** Changes that failed after a write. The caller must roll back, and apply only the others. */
  errorsByPartialChange: Map<StaffChange, RowErrors>;
}

/** Rethrows an `error` that has no field errors. */
function extractFieldErrors(error: unknown): RowErrors {
  const errors = error instanceof ApiError && error.details?.fields;
  if (!errors) throw error;
  return errors;
}

/** Applies each change with the console's operations. */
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
  const movedLeaders: { change: StaffChange; userId: string; input: UserInput }[] = [];

  async function writeChange(change: StaffChange): Promise<RowResult<StaffColumnKey>> {
    const { row, member, user } = change;
    const knownTeam = teams.get(member.team);
    const team = knownTeam ?? { id: await createTeam(context, member.team), name: member.team };
    const input = { ...member, teamId: team.id };
    let outcome: RowResult["outcome"] = "created";
    if (user) {
      const { isChanged, leaderlessTeamName } = await updateUser(context, user.id, input);
      if (leaderlessTeamName && input.roles.includes("leader")) {
        movedLeaders.push({ change, userId: user.id, input });
      }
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
    // An operation validates before it writes, so only a new team needs a savepoint.
    const needsSavepoint = !teams.get(change.member.team);
    if (needsSavepoint) await sql`savepoint staff_change`.execute(transaction);
    const result = await writeChange(change).catch(async (error: unknown) => {
      const errors = extractFieldErrors(error);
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

  // A move ends a leadership. The new ones start after every move, so that leaders can swap teams.
  const errorsByPartialChange = new Map<StaffChange, RowErrors>();
  for (const { change, userId, input } of movedLeaders) {
    await updateUser(context, userId, input).catch((error: unknown) =>
      errorsByPartialChange.set(change, extractFieldErrors(error)),
    );
  }
  const results = [...resultByChange.values()];
  return { results, createdUserIds, newTeamNames, errorsByPartialChange };
}
