import type { ChangePasswordRequest } from "@awning/contract";
import { noContentSchema, type ApiClient } from "./client";

export function changePassword(apiClient: ApiClient, body: ChangePasswordRequest): Promise<void> {
  return apiClient.sendRequest({
    method: "POST",
    path: "/auth/password",
    body,
    schema: noContentSchema,
  });
}
