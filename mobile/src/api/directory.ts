import { userListSchema, type User } from "@awning/contract";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import { createQueryOptions, type ApiQueryOptions } from "./query-options";

export function getDirectoryQueryOptions(apiClient: ApiClient): ApiQueryOptions<{ items: User[] }> {
  return createQueryOptions(apiClient, {
    queryKey: queryKeys.directory,
    path: "/directory",
    schema: userListSchema,
  });
}
