import type { Config } from "@awning/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getConfigQueryOptions } from "../api/config";
import { useApiClient } from "./useApiClient";

export function useConfig(): UseQueryResult<Config> {
  return useQuery(getConfigQueryOptions(useApiClient()));
}
