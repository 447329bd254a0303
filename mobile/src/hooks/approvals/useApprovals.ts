import type { Application, ApprovalTab } from "@awning/contract";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { getApprovalsQueryOptions } from "../../api/approvals";
import { useApiClient } from "../useApiClient";

/** The loaded applications of `tab`, oldest first. The next page of "done" holds earlier ones. */
export function useApprovals(tab: ApprovalTab): UseInfiniteQueryResult<Application[]> {
  return useInfiniteQuery({
    ...getApprovalsQueryOptions(useApiClient(), tab),
    select: ({ pages }) =>
      (tab === "done" ? [...pages].reverse() : pages).flatMap((page) => page.items),
  });
}
