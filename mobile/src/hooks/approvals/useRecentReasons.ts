import type { RecentReasons } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { getRecentReasonsQueryOptions } from "../../api/approvals";
import { useApiClient } from "../useApiClient";

export function useRecentReasons(): RecentReasons | undefined {
  return useQuery(getRecentReasonsQueryOptions(useApiClient())).data;
}
