import * as z from "zod";
import { createIdListSchema, createListSchema, idSchema, MAX_PAGE_SIZE } from "./common";
import { storeDetailSchema, storeSummarySchema } from "./stores";

export const SYNC_BUCKET_COUNT = 32;
/** Exclusive upper bound of a `syncVersion` and of a digest. */
export const SYNC_DIGEST_MODULUS = 2 ** 48;
export const MAX_SUMMARY_BATCH_SIZE = MAX_PAGE_SIZE;
export const MAX_DETAIL_BATCH_SIZE = 100;

const storeSyncEntrySchema = z.object({ id: idSchema, syncVersion: z.int() });
export type StoreSyncEntry = z.infer<typeof storeSyncEntrySchema>;

export const storeSyncRequestSchema = z.object({
  digests: z.array(z.int()).length(SYNC_BUCKET_COUNT),
});

export const storeSyncResponseSchema = z.object({
  buckets: z
    .array(z.object({ index: z.int(), stores: z.array(storeSyncEntrySchema) }))
    .meta({ description: "The buckets whose digest differs, each with all of its stores." }),
});
export type StoreSyncBucket = z.infer<typeof storeSyncResponseSchema>["buckets"][number];

export const storeSummaryBatchRequestSchema = createIdListSchema(MAX_SUMMARY_BATCH_SIZE);
export const storeSummaryListSchema = createListSchema(storeSummarySchema);
export const storeDetailBatchRequestSchema = createIdListSchema(MAX_DETAIL_BATCH_SIZE);
export const storeDetailListSchema = createListSchema(storeDetailSchema);

export function getSyncBucketIndex(storeId: string): number {
  return Number.parseInt(storeId.slice(0, 2), 16) % SYNC_BUCKET_COUNT;
}

/**
 * Returns each bucket's sum of versions. Every version is an independent random number, so the sums
 * of two different sets of stores are equal with probability 1 / SYNC_DIGEST_MODULUS.
 */
export function computeSyncDigests(stores: Iterable<StoreSyncEntry>): number[] {
  const digests = new Array<number>(SYNC_BUCKET_COUNT).fill(0);
  for (const { id, syncVersion } of stores) {
    const index = getSyncBucketIndex(id);
    digests[index] = ((digests[index] ?? 0) + syncVersion) % SYNC_DIGEST_MODULUS;
  }
  return digests;
}
