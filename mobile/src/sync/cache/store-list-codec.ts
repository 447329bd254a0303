import { storeSummarySchema, type StoreSummary } from "@awning/contract";
import * as z from "zod";
import { shallow } from "zustand/shallow";
import { parseJson } from "../../lib/parse-json";
import type { CacheEntry, CacheStorage, EntryName } from "./cache-storage";
import { listMetadataSchema, type StoreList } from "./store-list";

/** A store's chunk is the last hexadecimal digit of its id, so a change affects one chunk. */
const CHUNK_DIGITS = Array.from("0123456789abcdef");
const METADATA_ENTRY_NAME = "list/metadata";
const chunkSchema = z.array(storeSummarySchema);

interface StoreListCodec {
  /** Returns undefined unless every chunk is present and valid. */
  decodeList(): StoreList | undefined;
  /** Returns the metadata entry and the chunks that differ from the stored ones. */
  encodeChanges(list: StoreList): [EntryName, CacheEntry][];
}

export function createStoreListCodec(cacheStorage: CacheStorage): StoreListCodec {
  const encodedChunks = new Map<string, { stores: StoreSummary[]; json: string }>();

  function encodeChunk(digit: string, stores: StoreSummary[]): string {
    const chunk = encodedChunks.get(digit);
    const json = chunk && shallow(chunk.stores, stores) ? chunk.json : JSON.stringify(stores);
    encodedChunks.set(digit, { stores, json });
    return json;
  }

  return {
    decodeList() {
      const metadata = parseJson(
        cacheStorage.getEntry(METADATA_ENTRY_NAME)?.json,
        listMetadataSchema,
      );
      if (!metadata) return undefined;
      for (const digit of CHUNK_DIGITS) {
        const json = cacheStorage.getEntry(`list/${digit}`)?.json;
        const stores = parseJson(json, chunkSchema);
        if (!json || !stores) return undefined;
        encodedChunks.set(digit, { stores, json });
      }
      return { ...metadata, stores: [...encodedChunks.values()].flatMap((chunk) => chunk.stores) };
    },
    encodeChanges({ stores, ...metadata }) {
      const updatedAt = metadata.syncedAt;
      const changes: [EntryName, CacheEntry][] = [];
      for (const digit of CHUNK_DIGITS) {
        const name = `list/${digit}` as const;
        const json = encodeChunk(
          digit,
          stores.filter((store) => store.id.endsWith(digit)),
        );
        if (json !== cacheStorage.getEntry(name)?.json) changes.push([name, { updatedAt, json }]);
      }
      return [...changes, [METADATA_ENTRY_NAME, { updatedAt, json: JSON.stringify(metadata) }]];
    },
  };
}
