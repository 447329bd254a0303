import type { KeyValueStorage } from "../../adapters/key-value-storage";
import { reportError } from "../../lib/error-reporting";
import { createMutex } from "../../lib/tasks";

const CACHE_KEY_PREFIX = "awning/cache/";
/** Increment when the layout of an entry changes. Entries of other versions are deleted. */
const CACHE_FORMAT_VERSION = 1;
/** Android's AsyncStorage holds 6 MB by default. The rest is for drafts and SQLite's overhead. */
const MAX_CACHE_BYTES = 4.5 * 1024 * 1024;
/** Android cannot read back an entry of about 2 MB. */
const MAX_ENTRY_BYTES = 1024 * 1024;
/** Bounds the start-up read. */
const MAX_ENTRY_COUNT = 600;

/** "query" entries are evicted first, then the store list. "pinned" entries are never evicted. */
export type EntryName = `${"pinned" | "list" | "query"}/${string}`;

export interface CacheEntry {
  updatedAt: number;
  json: string;
}

interface MeasuredEntry extends CacheEntry {
  byteCount: number;
}

export interface CacheStorage {
  getEntry(name: EntryName): CacheEntry | undefined;
  /** Null deletes an entry. An entry that does not fit is dropped. */
  writeEntries(changes: Map<EntryName, CacheEntry | null>): Promise<void>;
  /** Evicts the least important tier. Resolves to false if only pinned entries remain. */
  evictTier(): Promise<boolean>;
}

/** `byteCount` is an upper bound: a UTF-16 code unit takes at most 3 bytes in UTF-8. */
function measureEntry(entry: CacheEntry): MeasuredEntry {
  const nonAsciiCount = entry.json.replace(/[ -~]+/g, "").length;
  return { ...entry, byteCount: entry.json.length + 2 * nonAsciiCount };
}

function getNamesInTier(entries: Map<string, MeasuredEntry>, tier: "query" | "list"): string[] {
  return [...entries]
    .filter(([name]) => name.startsWith(tier))
    .sort(([, left], [, right]) => left.updatedAt - right.updatedAt)
    .map(([name]) => name);
}

function deleteEntriesOverLimits(entries: Map<string, MeasuredEntry>): void {
  let totalByteCount = 0;
  for (const [name, { byteCount }] of entries) {
    if (byteCount > MAX_ENTRY_BYTES) entries.delete(name);
    else totalByteCount += byteCount;
  }
  for (const name of [...getNamesInTier(entries, "query"), ...getNamesInTier(entries, "list")]) {
    if (totalByteCount <= MAX_CACHE_BYTES && entries.size <= MAX_ENTRY_COUNT) return;
    totalByteCount -= entries.get(name)?.byteCount ?? 0;
    entries.delete(name);
  }
}

export async function clearCacheStorage(storage: KeyValueStorage): Promise<void> {
  await storage.deleteKeys(await storage.listKeys(CACHE_KEY_PREFIX));
}

/** A value is `<updatedAt> <json>`, so that eviction can order entries without parsing them. */
async function readEntries(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Map<string, MeasuredEntry>> {
  const cacheKeys = await storage.listKeys(CACHE_KEY_PREFIX);
  await storage.deleteKeys(cacheKeys.filter((key) => !key.startsWith(keyPrefix)));
  const keys = cacheKeys.filter((key) => key.startsWith(keyPrefix));
  const values = await storage.readValues(keys);
  const entries = new Map<string, MeasuredEntry>();
  for (const [index, key] of keys.entries()) {
    const value = values[index];
    if (!value) continue;
    const entry = {
      updatedAt: parseInt(value, 10) || 0,
      json: value.slice(value.indexOf(" ") + 1),
    };
    entries.set(key.slice(keyPrefix.length), measureEntry(entry));
  }
  return entries;
}

/** Loads one user's cache entries as unparsed text. Nothing is written after `signal` aborts. */
export async function loadCacheStorage(
  storage: KeyValueStorage,
  userId: string,
  signal: AbortSignal,
): Promise<CacheStorage> {
  const keyPrefix = `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}/${userId}/`;
  const entries = await readEntries(storage, keyPrefix).catch(async (error: unknown) => {
    reportError(error, "cache-read");
    // An unreadable cache must not lock the user out of their drafts.
    await clearCacheStorage(storage);
    return new Map<string, MeasuredEntry>();
  });
  const runExclusive = createMutex();

  async function removeEntries(names: string[]): Promise<void> {
    for (const name of names) entries.delete(name);
    await storage.deleteKeys(names.map((name) => keyPrefix + name));
  }

  async function writeEntries(changes: Map<EntryName, CacheEntry | null>): Promise<void> {
    const nextEntries = new Map(entries);
    for (const [name, entry] of changes) {
      if (entry) nextEntries.set(name, measureEntry(entry));
      else nextEntries.delete(name);
    }
    deleteEntriesOverLimits(nextEntries);
    await removeEntries([...entries.keys()].filter((name) => !nextEntries.has(name)));

    const changedEntries = [...nextEntries].filter(([name, entry]) => entry !== entries.get(name));
    if (changedEntries.length === 0 || signal.aborted) return;
    await storage.writeEntries(
      changedEntries.map(([name, entry]) => [keyPrefix + name, `${entry.updatedAt} ${entry.json}`]),
    );
    for (const [name, entry] of changedEntries) entries.set(name, entry);
  }

  async function evictTier(): Promise<boolean> {
    const queryNames = getNamesInTier(entries, "query");
    const names = queryNames.length > 0 ? queryNames : getNamesInTier(entries, "list");
    await removeEntries(names);
    return names.length > 0;
  }

  return {
    getEntry: (name) => entries.get(name),
    writeEntries: (changes) => runExclusive(() => writeEntries(changes)),
    evictTier: () => runExclusive(evictTier),
  };
}
