import { profileSchema, type Profile } from "@awning/contract";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import { createQueryOptions, type ApiQueryOptions } from "./query-options";

export function getProfileQueryOptions(apiClient: ApiClient): ApiQueryOptions<Profile> {
  return createQueryOptions(apiClient, {
    queryKey: queryKeys.profile,
    path: "/me",
    schema: profileSchema,
  });
}
