import { SYNC_DIGEST_MODULUS, type StoreSyncEntry } from "@awning/contract";
import type { KeyValueStorage } from "../../adapters/key-value-storage";
import { createErrorReporter } from "../../lib/error-reporting";
import { getMaxByteCount, MAX_ENTRY_BYTES } from "../cache/cache-storage";
import { getChunkIndex, parseChunk } from "./chunks";
import type { DetailRecord } from "./replica-state";

/** With the summaries and the query cache, this leaves 5 of Android's 50 MB for drafts. */
const MAX_TOTAL_BYTES = 28 * 1024 * 1024;

/**
 * A chunk's key ends in `<index>/<digest>/<byteCount>`. So the keys alone show which details are
 * current, and no separate index can disagree with the values after a crash.
 */
interface ChunkKey {
  key: string;
  index: number;
  digest: number;
  byteCount: number;
}

/** The caller must not overlap two calls. */
export interface DetailStorage {
  /** The ids of those `summaries` whose chunk does not hold exactly the current details. */
  initialMissingIds: string[];
  readDetail(storeId: string): Promise<DetailRecord | undefined>;
  /** Null deletes a detail. Resolves to false if a chunk did not fit, and was dropped. */
  writeDetails(
    changes: ReadonlyMap<string, DetailRecord | null>,
    isOwnStore: (storeId: string) => boolean,
  ): Promise<boolean>;
  /** Resolves to false if nothing was stored. */
  deleteDetails(): Promise<boolean>;
}

interface DetailStorageOptions {
  storage: KeyValueStorage;
  keyPrefix: string;
  /** The stored keys that start with `keyPrefix`. */
  keys: string[];
  summaries: StoreSyncEntry[];
  onUnreadableChunk: (chunkIndex: number) => void;
}

function addToDigest(digest: number, { syncVersion }: StoreSyncEntry): number {
  return (digest + syncVersion) % SYNC_DIGEST_MODULUS;
}

export async function loadDetailStorage(options: DetailStorageOptions): Promise<DetailStorage> {
  const { storage, keyPrefix, keys, summaries, onUnreadableChunk } = options;
  const chunkKeyByIndex = new Map<number, ChunkKey>();
  let lastChunk: { key: string; details: DetailRecord[] } | undefined;

  function listCurrentKeys(): string[] {
    return Array.from(chunkKeyByIndex.values(), ({ key }) => key);
  }

  async function deleteUnusedKeys(candidateKeys: string[]): Promise<void> {
    const currentKeys = new Set(listCurrentKeys());
    const unusedKeys = candidateKeys.filter((key) => !currentKeys.has(key));
    if (unusedKeys.length > 0)
      await storage.deleteKeys(unusedKeys).catch(createErrorReporter("replica-write"));
  }

  async function readChunk(index: number): Promise<DetailRecord[]> {
    const key = chunkKeyByIndex.get(index)?.key;
    if (key === undefined) return [];
    if (key === lastChunk?.key) return lastChunk.details;
    const texts = await storage.readValues([key]).catch(createErrorReporter("replica-read"));
    const details = parseChunk<DetailRecord>(texts?.[0]);
    if (details) {
      lastChunk = { key, details };
      return details;
    }
    chunkKeyByIndex.delete(index);
    onUnreadableChunk(index);
    await deleteUnusedKeys([key]);
    return [];
  }

  async function writeChunks(detailsByIndex: Map<number, DetailRecord[]>): Promise<boolean> {
    let totalByteCount = 0;
    for (const { byteCount } of chunkKeyByIndex.values()) totalByteCount += byteCount;
    const chunks: { chunkKey: ChunkKey; text: string }[] = [];
    for (const [index, details] of detailsByIndex) {
      const text = JSON.stringify(details);
      const byteCount = getMaxByteCount(text);
      if (byteCount > MAX_ENTRY_BYTES || totalByteCount + byteCount > MAX_TOTAL_BYTES) continue;
      totalByteCount += byteCount;
      const digest = details.reduce(addToDigest, 0);
      const key = `${keyPrefix}${index}/${digest}/${byteCount}`;
      chunks.push({ chunkKey: { key, index, digest, byteCount }, text });
    }
    await storage.writeEntries(chunks.map(({ chunkKey, text }) => [chunkKey.key, text]));
    for (const { chunkKey } of chunks) chunkKeyByIndex.set(chunkKey.index, chunkKey);
    return chunks.length === detailsByIndex.size;
  }

  const expectedDigestByIndex = new Map<number, number>();
  for (const summary of summaries) {
    const index = getChunkIndex(summary.id);
    expectedDigestByIndex.set(index, addToDigest(expectedDigestByIndex.get(index) ?? 0, summary));
  }
  function isChunkCurrent(index: number): boolean {
    return chunkKeyByIndex.get(index)?.digest === expectedDigestByIndex.get(index);
  }
  // A crash can leave two keys for one chunk. A chunk without stores is current if it has no key.
  for (const key of keys) {
    const [index = 0, digest = 0, byteCount = 0] = key
      .slice(keyPrefix.length)
      .split("/")
      .map(Number);
    if (!isChunkCurrent(index)) chunkKeyByIndex.set(index, { key, index, digest, byteCount });
  }
  await deleteUnusedKeys(keys);

  return {
    initialMissingIds: [...expectedDigestByIndex.keys()].every(isChunkCurrent)
      ? []
      : summaries.map(({ id }) => id).filter((id) => !isChunkCurrent(getChunkIndex(id))),
    readDetail: async (storeId) =>
      (await readChunk(getChunkIndex(storeId))).find(({ id }) => id === storeId),
    async writeDetails(changes, isOwnStore) {
      const previousKeys = listCurrentKeys();
      const indexes = [...new Set(Array.from(changes.keys(), getChunkIndex))];
      const unchangedDetails = (await Promise.all(indexes.map(readChunk)))
        .flat()
        .filter(({ id }) => !changes.has(id) && isOwnStore(id));
      const detailsByIndex = new Map<number, DetailRecord[]>();
      for (const detail of [...unchangedDetails, ...changes.values()]) {
        if (!detail) continue;
        const index = getChunkIndex(detail.id);
        detailsByIndex.set(index, [...(detailsByIndex.get(index) ?? []), detail]);
      }
      // A failed write drops the previous chunks too, because they may hold a removed store.
      for (const index of indexes) chunkKeyByIndex.delete(index);
      return writeChunks(detailsByIndex).finally(() => deleteUnusedKeys(previousKeys));
    },
    async deleteDetails() {
      const previousKeys = listCurrentKeys();
      chunkKeyByIndex.clear();
      await deleteUnusedKeys(previousKeys);
      return previousKeys.length > 0;
    },
  };
}
