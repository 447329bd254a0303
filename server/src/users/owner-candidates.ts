import { normalizeSearchText } from "@awning/contract";
import { createValidationError } from "../api-error";
import { collateName } from "../database/collation";
import { equalsAny, queryBuilder } from "../database/expressions";
import type { Database } from "../database/tables";
import { CAN_RECEIVE_STORES } from "./orphaned-stores";
import { searchUserIds } from "./search";

const MAX_SUGGESTION_COUNT = 500;
const MAX_NAMED_MATCH_COUNT = 5;

/** An active salesperson or leader. */
export interface OwnerCandidate {
  id: string;
  name: string;
  username: string;
  teamId: string;
  teamName: string;
}

const CANDIDATE_QUERY = queryBuilder
  .selectFrom("users")
  .innerJoin("teams", "teams.id", "users.team_id")
  .select(["users.id", "users.name", "username", "team_id as teamId", "teams.name as teamName"])
  .where(CAN_RECEIVE_STORES);

export function formatCandidate({ name, username, teamName }: OwnerCandidate): string {
  return `${name} (${username}, ${teamName})`;
}

/** Returns a bounded list of candidates, those of `teamId` first. */
export async function suggestOwners(database: Database, teamId: string): Promise<OwnerCandidate[]> {
  const query = CANDIDATE_QUERY.orderBy((builder) => builder("team_id", "<>", teamId))
    .orderBy(collateName("users.name"))
    .limit(MAX_SUGGESTION_COUNT);
  return (await database.executeQuery(query)).rows;
}

/**
 * Returns the candidate whose username is `text` or, failing that, the only one whose whole name,
 * employee number or e-mail address it is. Otherwise it throws an error of the field `newOwner`.
 */
export async function resolveNewOwner(database: Database, text: string): Promise<OwnerCandidate> {
  const query = CANDIDATE_QUERY.select(["employee_no as employeeNo", "email"])
    .where(equalsAny("users.id", await searchUserIds(database, text, "profile")))
    .orderBy(collateName("users.name"));
  const { rows: matches } = await database.executeQuery(query);
  const usernameMatch = matches.find(({ username }) => username === text.toLowerCase());
  if (usernameMatch) return usernameMatch;
  const searchText = normalizeSearchText(text);
  const exactMatches = matches.filter(({ name, employeeNo, email }) =>
    [name, employeeNo, email].map(normalizeSearchText).includes(searchText),
  );
  if (exactMatches[0] && exactMatches.length === 1) return exactMatches[0];
  const examples = (exactMatches.length > 0 ? exactMatches : matches).slice(
    0,
    MAX_NAMED_MATCH_COUNT,
  );
  throw createValidationError({
    newOwner:
      examples.length > 0
        ? `Enter the username of the person you mean, such as ${examples.map(formatCandidate).join(" or ")}.`
        : "No active salesperson has this name, username, employee number or e-mail address.",
  });
}
