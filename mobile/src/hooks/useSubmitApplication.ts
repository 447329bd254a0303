import type { Application } from "@awning/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useUserRuntime } from "../sync/sync-context";

export function useSubmitApplication(storeId: string): UseMutationResult<Application, Error, void> {
  const { applicationActions } = useUserRuntime();
  return useMutation({ mutationFn: () => applicationActions.submitApplication(storeId) });
}
