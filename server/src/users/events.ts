import type { TransactionContext } from "../database/transaction";
import { getLeaderRoom } from "../realtime/rooms";

/** Revalidates the user's sockets, and makes the leaders refetch their members and stores. */
export function publishUserChange(
  context: Pick<TransactionContext, "publishMessage">,
  userId: string,
  teamId: string,
  previousTeamId = teamId,
): void {
  context.publishMessage({ kind: "accountChanged", userId });
  context.publishMessage({
    kind: "event",
    name: "sync:required",
    payload: {},
    rooms: [getLeaderRoom(teamId), getLeaderRoom(previousTeamId)],
  });
}
