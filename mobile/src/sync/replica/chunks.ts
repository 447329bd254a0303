import type { StoreSyncEntry } from "@awning/contract";
import * as z from "zod";
import { parseJson } from "../../lib/parse-json";

/** Returns 0 to 255, from the last byte of `storeId`: it is random in time-ordered UUIDs too. */
export function getChunkIndex(storeId: string): number {
  return Number.parseInt(storeId.slice(-2), 16);
}

/** Work in this order reads and writes each chunk once. */
export function sortByChunk(storeIds: Iterable<string>): string[] {
  const idsByChunkIndex: string[][] = [];
  for (const storeId of storeIds) (idsByChunkIndex[getChunkIndex(storeId)] ??= []).push(storeId);
  return idsByChunkIndex.flat();
}

function isSyncEntry(value: Partial<StoreSyncEntry> | null): boolean {
  return typeof value?.id === "string" && typeof value.syncVersion === "number";
}

const chunkSchema = z.custom((value) => Array.isArray(value) && value.every(isSyncEntry));

/** The records were validated on arrival. Validating them again costs several times the parse. */
export function parseChunk<Entry extends StoreSyncEntry>(
  text: string | null | undefined,
): Entry[] | undefined {
  return parseJson(text, chunkSchema) as Entry[] | undefined;
}
