import type { Database } from "../database/tables";

export type DirectoryCache<Value> = (database: Database, version: string) => Promise<Value>;

/**
 * Returns a function that calls `buildValue` once per directory version. Concurrent callers share
 * that call, and a failure is not cached.
 */
export function createDirectoryCache<Value>(
  buildValue: (database: Database) => Promise<Value>,
): DirectoryCache<Value> {
  let entry: { version: string; value: Promise<Value> } | undefined;
  return (database, version) => {
    if (entry?.version === version) return entry.value;
    const value = buildValue(database);
    entry = { version, value };
    value.catch(() => {
      if (entry?.value === value) entry = undefined;
    });
    return value;
  };
}
