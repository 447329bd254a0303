import {
  notificationPageSchema,
  type MarkNotificationsReadRequest,
  type Notification,
  type RegisterDeviceRequest,
} from "@awning/contract";
import { noContentSchema, type ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import { createPagedQueryOptions, type PagedQueryOptions } from "./query-options";

export function getNotificationsQueryOptions(
  apiClient: ApiClient,
): PagedQueryOptions<Notification> {
  return createPagedQueryOptions(apiClient, {
    queryKey: queryKeys.notifications,
    path: "/notifications",
    schema: notificationPageSchema,
  });
}

export function markNotificationsRead(
  apiClient: ApiClient,
  body: MarkNotificationsReadRequest,
): Promise<void> {
  const path = "/notifications/read";
  return apiClient.sendRequest({ method: "POST", path, body, schema: noContentSchema });
}

export function registerDevice(apiClient: ApiClient, body: RegisterDeviceRequest): Promise<void> {
  return apiClient.sendRequest({ method: "POST", path: "/devices", body, schema: noContentSchema });
}
