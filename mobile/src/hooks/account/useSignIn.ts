import type { LoginRequest } from "@awning/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { createSession } from "../../api/auth";
import { useSessionManager } from "../../sync/sync-context";
import { publicApiClient } from "../useApiClient";

export function useSignIn(): UseMutationResult<void, Error, LoginRequest> {
  const { startSession } = useSessionManager();
  return useMutation({
    mutationFn: async (request) => startSession(await createSession(publicApiClient, request)),
  });
}
