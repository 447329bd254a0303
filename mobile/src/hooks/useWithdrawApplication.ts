import type { Application } from "@awning/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useUserRuntime } from "../sync/sync-context";

/** The mutation's variable is the id of the pending application. */
export function useWithdrawApplication(
  storeId: string,
): UseMutationResult<Application, Error, string> {
  const { applicationActions } = useUserRuntime();
  return useMutation({
    mutationFn: (applicationId) => applicationActions.withdrawApplication(storeId, applicationId),
  });
}
