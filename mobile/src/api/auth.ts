import {
  loginResponseSchema,
  type ChangePasswordRequest,
  type LoginRequest,
  type LoginResponse,
} from "@awning/contract";
import { noContentSchema, type ApiClient } from "./client";

export function createSession(apiClient: ApiClient, body: LoginRequest): Promise<LoginResponse> {
  return apiClient.sendRequest({
    method: "POST",
    path: "/auth/login",
    body,
    schema: loginResponseSchema,
  });
}

export function revokeSession(apiClient: ApiClient): Promise<void> {
  return apiClient.sendRequest({ method: "POST", path: "/auth/logout", schema: noContentSchema });
}

export function changePassword(apiClient: ApiClient, body: ChangePasswordRequest): Promise<void> {
  return apiClient.sendRequest({
    method: "POST",
    path: "/auth/password",
    body,
    schema: noContentSchema,
  });
}
