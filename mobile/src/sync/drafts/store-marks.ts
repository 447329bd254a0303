import type { StoreSummary } from "@awning/contract";
import { queryOptions, skipToken, type QueryClient } from "@tanstack/react-query";
import * as z from "zod";
import { queryKeys } from "../../api/query-keys";
import type { StoreReplica } from "../replica/store-replica";

const storeMarksSchema = z.object({
  /** For each store saved on this phone, its latest application's id when the upload finished. */
  applicationIdBySavedStoreId: z.record(z.string(), z.string().nullable()),
});
export type StoreMarks = z.infer<typeof storeMarksSchema>;

export const EMPTY_STORE_MARKS: StoreMarks = {
  applicationIdBySavedStoreId: {},
};

/** Local state. It is a query so that it is persisted. */
export const storeMarksQueryOptions = queryOptions<StoreMarks>({
  queryKey: queryKeys.storeMarks,
  queryFn: skipToken,
  gcTime: Infinity,
  meta: { persistedSchema: storeMarksSchema },
});

/** Also drops the marks that have become obsolete. */
export function markStoreSaved(
  queryClient: QueryClient,
  replica: StoreReplica,
  store: StoreSummary,
): void {
  // Building the query restores its persisted data.
  const query = queryClient.getQueryCache().build<StoreMarks>(queryClient, storeMarksQueryOptions);
  const marks = query.state.data ?? EMPTY_STORE_MARKS;
  const savedStores = Object.keys(marks.applicationIdBySavedStoreId)
    .flatMap((storeId) => replica.getSummary(storeId) ?? [])
    .filter((savedStore) => isSavedSinceSubmission(marks, savedStore));
  queryClient.setQueryData(storeMarksQueryOptions.queryKey, {
    applicationIdBySavedStoreId: Object.fromEntries(
      [...savedStores, store].map(({ id, latestApplication }) => [
        id,
        latestApplication?.id ?? null,
      ]),
    ),
  });
}

export function isSavedSinceSubmission(marks: StoreMarks, store: StoreSummary): boolean {
  return marks.applicationIdBySavedStoreId[store.id] === (store.latestApplication?.id ?? null);
}
