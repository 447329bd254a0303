import { USER_QUERY } from "../auth/profile-query";
import { queryBuilder } from "../database/expressions";
import type { Session } from "../database/session";

const VERSION_QUERY = queryBuilder.selectFrom("directory_version").select("version");
const DIRECTORY_QUERY = USER_QUERY.where("users.active", "=", true)
  .orderBy("teams.name")
  .orderBy("users.name");

/** The directory is large and the same for every user, so it is serialised once per version. */
let cachedDirectory: { version: string; json: Buffer } | undefined;

export async function readDirectoryJson(session: Session): Promise<Buffer> {
  const { version } = await session.readRow(VERSION_QUERY, "The directory version");
  if (cachedDirectory?.version !== version) {
    const items = await session.readRows(DIRECTORY_QUERY);
    cachedDirectory = { version, json: Buffer.from(JSON.stringify({ items })) };
  }
  return cachedDirectory.json;
}
