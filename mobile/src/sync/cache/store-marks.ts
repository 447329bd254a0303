import type { StoreSummary } from "@awning/contract";
import { queryOptions, skipToken, type QueryClient } from "@tanstack/react-query";
import * as z from "zod";
import { queryKeys } from "../../api/query-keys";

const storeMarksSchema = z.object({
  /** Stores whose status changed since the user last opened them. */
  unseenStoreIds: z.array(z.string()),
  /** For each store saved on this phone, its latest application's id when the upload finished. */
  applicationIdBySavedStoreId: z.record(z.string(), z.string().nullable()),
});
export type StoreMarks = z.infer<typeof storeMarksSchema>;

export const EMPTY_STORE_MARKS: StoreMarks = {
  unseenStoreIds: [],
  applicationIdBySavedStoreId: {},
};

/** Local state. It is a query so that it is persisted in the same write as the store list. */
export const storeMarksQueryOptions = queryOptions<StoreMarks>({
  queryKey: queryKeys.storeMarks,
  queryFn: skipToken,
  gcTime: Infinity,
  meta: { persistedSchema: storeMarksSchema },
});

function updateMarks(
  queryClient: QueryClient,
  getChanges: (marks: StoreMarks) => Partial<StoreMarks>,
): void {
  // Building the query restores its persisted data.
  const query = queryClient.getQueryCache().build<StoreMarks>(queryClient, storeMarksQueryOptions);
  const marks = query.state.data ?? EMPTY_STORE_MARKS;
  queryClient.setQueryData(storeMarksQueryOptions.queryKey, { ...marks, ...getChanges(marks) });
}

/** Submissions and withdrawals are the owner's own actions, so they do not count. */
function hasStatusChanged(previous: StoreSummary, current: StoreSummary): boolean {
  if (previous.status !== current.status) return true;
  const application = current.latestApplication;
  if (!application || application.status === "pending" || application.status === "withdrawn")
    return false;
  return (
    application.id !== previous.latestApplication?.id ||
    application.status !== previous.latestApplication.status
  );
}

/** Marks the status changes between two versions of the list, and drops obsolete marks. */
export function markStatusChanges(
  queryClient: QueryClient,
  previousStores: StoreSummary[],
  storeById: ReadonlyMap<string, StoreSummary>,
): void {
  const changedStoreIds = previousStores
    .filter((previous) => hasStatusChanged(previous, storeById.get(previous.id) ?? previous))
    .map((store) => store.id);
  updateMarks(queryClient, (marks) => ({
    unseenStoreIds: [...new Set([...marks.unseenStoreIds, ...changedStoreIds])].filter((storeId) =>
      storeById.has(storeId),
    ),
    applicationIdBySavedStoreId: Object.fromEntries(
      Object.entries(marks.applicationIdBySavedStoreId).filter(([storeId]) => {
        const store = storeById.get(storeId);
        return store && isSavedSinceSubmission(marks, store);
      }),
    ),
  }));
}

export function markStoreSeen(queryClient: QueryClient, storeId: string): void {
  updateMarks(queryClient, (marks) => ({
    unseenStoreIds: marks.unseenStoreIds.filter((id) => id !== storeId),
  }));
}

export function markStoreSaved(queryClient: QueryClient, store: StoreSummary): void {
  updateMarks(queryClient, (marks) => ({
    applicationIdBySavedStoreId: {
      ...marks.applicationIdBySavedStoreId,
      [store.id]: store.latestApplication?.id ?? null,
    },
  }));
}

export function isSavedSinceSubmission(marks: StoreMarks, store: StoreSummary): boolean {
  return marks.applicationIdBySavedStoreId[store.id] === (store.latestApplication?.id ?? null);
}
