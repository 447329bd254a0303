import { USER_QUERY } from "../auth/profile-query";
import { collateName } from "../database/collation";
import { queryBuilder } from "../database/expressions";
import type { Session } from "../database/session";
import { createDirectoryCache } from "./directory-cache";

const VERSION_QUERY = queryBuilder.selectFrom("directory_version").select("version");
const DIRECTORY_QUERY = USER_QUERY.where("users.active", "=", true)
  .orderBy(collateName("teams.name"))
  .orderBy(collateName("users.name"));

/** The directory is large and the same for every user, so it is serialised once per version. */
const getDirectoryJson = createDirectoryCache(async (database) => {
  const { rows: items } = await database.executeQuery(DIRECTORY_QUERY);
  return Buffer.from(JSON.stringify({ items }));
});

export async function readDirectory(session: Session): Promise<{ version: string; json: Buffer }> {
  const { version } = await session.readRow(VERSION_QUERY, "The directory version");
  // Other requests share the rebuild, so it must not fail if this session is revoked meanwhile.
  return { version, json: await getDirectoryJson(session.services.systemDatabase, version) };
}
