import type { LoginRequest } from "@awning/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { createSession } from "../../api/auth";
import { useTemporaryPassword } from "../../state/session";
import { useSessionManager } from "../../sync/sync-context";
import { publicApiClient } from "../useApiClient";

export function useSignIn(): UseMutationResult<void, Error, LoginRequest> {
  const { startSession } = useSessionManager();
  return useMutation({
    async mutationFn(request) {
      const response = await createSession(publicApiClient, request);
      useTemporaryPassword.setState(response.user.isPasswordTemporary ? request.password : "");
      await startSession(response);
    },
  });
}
