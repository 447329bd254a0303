import type { StoreSummary } from "@awning/contract";
import { shallow } from "zustand/shallow";
import type { KeyValueStorage } from "../../adapters/key-value-storage";
import { createErrorReporter } from "../../lib/error-reporting";
import { getMaxByteCount } from "../cache/cache-storage";
import { getChunkIndex, parseChunk } from "./chunks";

const CHUNK_COUNT = 32;
/** 12.5 MB in all. */
const MAX_CHUNK_BYTES = 400 * 1024;

export interface SummaryStorage {
  initialSummaries: StoreSummary[];
  /** Null if a chunk is absent or does not parse. */
  initialSyncedAt: number | null;
  /** Rewrites only the chunks that changed. */
  writeSummaries(summaries: Iterable<StoreSummary>, syncedAt: number): Promise<void>;
  /** Resolves to false if nothing was stored. */
  deleteSummaries(): Promise<boolean>;
}

export async function loadSummaryStorage(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<SummaryStorage> {
  const syncedAtKey = `${keyPrefix}syncedAt`;
  const chunkKeys = Array.from({ length: CHUNK_COUNT }, (_, index) => `${keyPrefix}${index}`);
  const [syncedAtText, ...texts] =
    (await storage
      .readValues([syncedAtKey, ...chunkKeys])
      .catch(createErrorReporter("replica-read"))) ?? [];
  let storedChunks = chunkKeys.map((_, index) => parseChunk<StoreSummary>(texts[index]));

  return {
    initialSummaries: storedChunks.flatMap((chunk) => chunk ?? []),
    initialSyncedAt: storedChunks.includes(undefined) ? null : Number(syncedAtText) || null,
    async writeSummaries(summaries, syncedAt) {
      const chunks = chunkKeys.map((): StoreSummary[] => []);
      for (const summary of summaries)
        chunks[getChunkIndex(summary.id) % CHUNK_COUNT]?.push(summary);
      const entries = chunkKeys.flatMap((key, index): [string, string][] => {
        if (shallow(chunks[index], storedChunks[index])) return [];
        const text = JSON.stringify(chunks[index]);
        return [[key, getMaxByteCount(text) > MAX_CHUNK_BYTES ? "" : text]];
      });
      await storage.writeEntries([...entries, [syncedAtKey, String(syncedAt)]]);
      storedChunks = chunks;
    },
    async deleteSummaries() {
      if (!storedChunks.some(Boolean)) return false;
      storedChunks = [];
      await storage.deleteKeys(chunkKeys);
      return true;
    },
  };
}
