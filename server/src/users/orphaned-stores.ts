import { sql } from "kysely";
import { ApiError } from "../api-error";
import { collateName } from "../database/collation";
import type { Database } from "../database/tables";

const MAX_NAMED_OWNER_COUNT = 3;

/** The SQL form of `canReceiveStores`. */
export const CAN_RECEIVE_STORES = sql<boolean>`(users.active and users.roles && '{sales,leader}')`;

/** A user who cannot work on their stores, in a team with no active leader to transfer them. */
export interface OrphanedStoreOwner {
  id: string;
  name: string;
  teamId: string;
}

export function listOrphanedStoreOwners(database: Database): Promise<OrphanedStoreOwner[]> {
  return (
    database
      .selectFrom("users")
      .innerJoin("teams", "teams.id", "users.team_id")
      .leftJoin("users as leaders", "leaders.id", "teams.leader_id")
      .select(["users.id", "users.name", "users.team_id as teamId"])
      .where(CAN_RECEIVE_STORES, "=", false)
      .where("leaders.active", "is not", true)
      // A scalar subquery, because the planner may turn EXISTS into a scan of every store.
      .where(sql<boolean>`(select true from stores where owner_id = users.id limit 1)`)
      .orderBy(collateName("users.name"))
      .execute()
  );
}

export class OrphanedStoresError extends ApiError {
  constructor(readonly owners: OrphanedStoreOwner[]) {
    const names = owners.slice(0, MAX_NAMED_OWNER_COUNT).map(({ name }) => name);
    if (owners.length > names.length) names.push(`${owners.length - names.length} more`);
    super("VALIDATION_FAILED", `The change would orphan the stores of ${owners.length} users`, {
      fields: {
        newOwner: `After this change, no one could work on or transfer the stores of ${new Intl.ListFormat("en-GB").format(names)}. Choose a new owner for them.`,
      },
    });
  }
}
