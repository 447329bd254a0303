import type { UseInfiniteQueryResult } from "@tanstack/react-query";

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  "hasNextPage" | "isRefetching" | "isFetchingNextPage" | "fetchNextPage" | "refetch"
>;

/** Waits for a running refetch, which `fetchNextPage` alone would cancel or be skipped for. */
export async function loadNextPage(query: PagedQuery): Promise<void> {
  if (!query.hasNextPage) return;
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
