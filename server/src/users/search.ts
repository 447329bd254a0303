import { buildSearchText, matchesSearchQuery, parseSearchQuery } from "@awning/contract";
import type { Database } from "../database/tables";
import { createDirectoryCache, type DirectoryCache } from "./directory-cache";

type SearchedColumn = "name" | "username" | "employee_no" | "phone" | "email";

/** `users` has no normalised text, and is small enough to be searched in memory. */
function createSearchTextCache(
  columns: SearchedColumn[],
): DirectoryCache<{ id: string; text: string }[]> {
  return createDirectoryCache(async (database) => {
    const users = await database
      .selectFrom("users")
      .select(["id", ...columns])
      .execute();
    return users.map(({ id, ...values }) => ({ id, text: buildSearchText(Object.values(values)) }));
  });
}

const SEARCH_TEXT_CACHES = {
  name: createSearchTextCache(["name"]),
  profile: createSearchTextCache(["name", "username", "employee_no", "phone", "email"]),
};

export async function searchUserIds(
  database: Database,
  query: string,
  scope: keyof typeof SEARCH_TEXT_CACHES,
): Promise<string[]> {
  const { version } = await database
    .selectFrom("directory_version")
    .select("version")
    .executeTakeFirstOrThrow();
  const searchQuery = parseSearchQuery(query);
  return (await SEARCH_TEXT_CACHES[scope](database, version))
    .filter(({ text }) => matchesSearchQuery(text, searchQuery))
    .map(({ id }) => id);
}
