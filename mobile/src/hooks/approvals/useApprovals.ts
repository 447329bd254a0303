import type { ApprovalItem, ApprovalTab } from "@awning/contract";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { isTransientApiError } from "../../api/api-error";
import { getApprovalsQueryOptions } from "../../api/approvals";
import { useApiClient } from "../useApiClient";

const POLL_INTERVAL_MS = 30_000;

/** The loaded applications of `tab`, oldest first. The next page of "done" holds earlier ones. */
export function useApprovals(tab: ApprovalTab): UseInfiniteQueryResult<ApprovalItem[]> {
  return useInfiniteQuery({
    ...getApprovalsQueryOptions(useApiClient(), tab),
    // No event reports that a claim was renewed or has expired.
    refetchInterval: ({ state: { data, error } }) => {
      const hasClaims = data?.pages.some((page) => page.items.some((item) => item.claim)) ?? false;
      return (hasClaims || isTransientApiError(error)) && POLL_INTERVAL_MS;
    },
    select: ({ pages }) =>
      (tab === "done" ? [...pages].reverse() : pages).flatMap((page) => page.items),
  });
}
