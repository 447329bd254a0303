import type { User } from "@awning/contract";
import { USER_QUERY } from "../auth/profile-query";
import { collateName } from "../database/collation";
import { LED_TEAM_ID, queryBuilder } from "../database/expressions";
import type { Session } from "../database/session";

const TEAM_MEMBER_QUERY = USER_QUERY.where("users.team_id", "=", LED_TEAM_ID).orderBy(
  collateName("users.name"),
);

export function listTeamMembers(session: Session): Promise<User[]> {
  return session.readRows(TEAM_MEMBER_QUERY);
}

export async function readAvatar(session: Session, userId: string): Promise<Buffer> {
  const query = queryBuilder
    .selectFrom("users")
    .select("avatar_file_id as fileId")
    .where("id", "=", userId)
    .where("avatar_file_id", "is not", null)
    .$narrowType<{ fileId: string }>();
  const { fileId } = await session.readRow(query, `The avatar of userId ${userId}`);
  return session.services.fileStorage.readFile(fileId);
}
