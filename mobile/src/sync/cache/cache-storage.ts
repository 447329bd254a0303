import type { KeyValueStorage } from "../../adapters/key-value-storage";
import { reportError } from "../../lib/error-reporting";
import { createMutex } from "../../lib/tasks";

const CACHE_KEY_PREFIX = "awning/cache/";
export const REPLICA_KEY_PREFIX = "awning/replica/";
/** Increment when the layout of an entry changes. Entries of other versions are deleted. */
const CACHE_FORMAT_VERSION = 1;
const MAX_CACHE_BYTES = 4.5 * 1024 * 1024;
/** Android cannot read back an entry of about 2 MB. */
export const MAX_ENTRY_BYTES = 1024 * 1024;
/** Bounds the start-up read. */
const MAX_ENTRY_COUNT = 600;
/** Keeps serialisation out of the frame that renders new data. */
export const WRITE_DELAY_MS = 100;
const TIERS = ["pinned", "query"] as const;

/** "pinned" entries are never evicted. */
export type EntryName = `${(typeof TIERS)[number]}/${string}`;

export interface CacheEntry {
  updatedAt: number;
  json: string;
}

interface MeasuredEntry extends CacheEntry {
  /** Computed by the first write, so that start-up does not pay for it. */
  byteCount?: number;
}

export interface CacheStorage {
  getEntry(name: EntryName): CacheEntry | undefined;
  listNames(): EntryName[];
  /** Null deletes an entry. An entry that does not fit is dropped. */
  writeEntries(changes: Map<EntryName, CacheEntry | null>): Promise<void>;
  /** Resolves to false if only pinned entries remain. */
  evictQueries(): Promise<boolean>;
}

/** Returns an upper bound: a UTF-16 code unit takes at most 3 bytes in UTF-8. */
export function getMaxByteCount(text: string): number {
  return text.length + 2 * text.replace(/[ -~]+/g, "").length;
}

/** Returns the oldest first. */
function listEvictableNames(entries: Map<EntryName, MeasuredEntry>): EntryName[] {
  return [...entries]
    .filter(([name]) => name.startsWith("query/"))
    .sort(([, left], [, right]) => left.updatedAt - right.updatedAt)
    .map(([name]) => name);
}

function deleteEntriesOverLimits(entries: Map<EntryName, MeasuredEntry>): void {
  let totalByteCount = 0;
  for (const [name, entry] of entries) {
    entry.byteCount ??= getMaxByteCount(entry.json);
    if (entry.byteCount > MAX_ENTRY_BYTES) entries.delete(name);
    else totalByteCount += entry.byteCount;
  }
  for (const name of listEvictableNames(entries)) {
    if (totalByteCount <= MAX_CACHE_BYTES && entries.size <= MAX_ENTRY_COUNT) return;
    totalByteCount -= entries.get(name)?.byteCount ?? 0;
    entries.delete(name);
  }
}

/** Deletes every user's cached queries and replica. */
export async function clearCacheStorage(storage: KeyValueStorage): Promise<void> {
  for (const keyPrefix of [CACHE_KEY_PREFIX, REPLICA_KEY_PREFIX])
    await storage.deleteKeys(await storage.listKeys(keyPrefix));
}

/** A value is `<updatedAt> <json>`, so that eviction can order entries without parsing them. */
async function readEntries(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Map<EntryName, MeasuredEntry>> {
  const cacheKeys = await storage.listKeys(CACHE_KEY_PREFIX);
  const isCurrentKey = (key: string): boolean =>
    TIERS.some((tier) => key.startsWith(`${keyPrefix}${tier}/`));
  const keys = cacheKeys.filter(isCurrentKey);
  if (keys.length < cacheKeys.length)
    await storage.deleteKeys(cacheKeys.filter((key) => !isCurrentKey(key)));
  const values = await storage.readValues(keys);
  const entries = new Map<EntryName, MeasuredEntry>();
  for (const [index, key] of keys.entries()) {
    const value = values[index];
    if (!value) continue;
    const entry = {
      updatedAt: parseInt(value, 10) || 0,
      json: value.slice(value.indexOf(" ") + 1),
    };
    entries.set(key.slice(keyPrefix.length) as EntryName, entry);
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
    await storage.deleteKeys(await storage.listKeys(CACHE_KEY_PREFIX));
    return new Map<EntryName, MeasuredEntry>();
  });
  const runExclusive = createMutex();

  async function removeEntries(names: EntryName[]): Promise<void> {
    for (const name of names) entries.delete(name);
    await storage.deleteKeys(names.map((name) => keyPrefix + name));
  }

  async function writeEntries(changes: Map<EntryName, CacheEntry | null>): Promise<void> {
    const nextEntries = new Map(entries);
    for (const [name, entry] of changes) {
      if (entry) nextEntries.set(name, entry);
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

  async function evictQueries(): Promise<boolean> {
    const names = listEvictableNames(entries);
    await removeEntries(names);
    return names.length > 0;
  }

  return {
    getEntry: (name) => entries.get(name),
    listNames: () => [...entries.keys()],
    writeEntries: (changes) => runExclusive(() => writeEntries(changes)),
    evictQueries: () => runExclusive(evictQueries),
  };
}
