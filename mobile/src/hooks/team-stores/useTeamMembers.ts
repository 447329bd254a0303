import type { User } from "@awning/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getTeamMembersQueryOptions } from "../../api/team";
import { useApiClient } from "../useApiClient";

/** The leader's team, including deactivated members. */
export function useTeamMembers(): UseQueryResult<User[]> {
  return useQuery({ ...getTeamMembersQueryOptions(useApiClient()), select: ({ items }) => items });
}
