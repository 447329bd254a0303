import type { PushMessage } from "@awning/contract";
import { Platform } from "react-native";
import type { NotificationPresenter } from "../adapters/notification-presenter";
import type { PushGateway, PushMessageHandler } from "../adapters/push-gateway";
import { ApiError, isTransientApiError } from "../api/api-error";
import { registerDevice } from "../api/notifications";
import { getRetryDelayMs } from "../lib/backoff";
import { createErrorReporter, reportError } from "../lib/error-reporting";
import { addCleanup, createCoalescedTask, waitForDelay } from "../lib/tasks";
import { useSession } from "../state/session";
import { refetchNotifications } from "./cache/notification-cache";
import type { UserRuntime } from "./user-runtime";

interface PushOptions {
  runtime: UserRuntime;
  gateway: PushGateway;
  presenter: NotificationPresenter;
  /** Receives each displayed message that the user presses. */
  onResponse: PushMessageHandler;
  signal: AbortSignal;
}

async function registerDeviceWithRetry({ runtime, gateway, signal }: PushOptions): Promise<void> {
  for (let attemptCount = 1; !signal.aborted; attemptCount++) {
    try {
      const token = await gateway.register();
      await registerDevice(runtime.apiClient, { token, platform: Platform.OS });
      return;
    } catch (error) {
      reportError(error, "push-registration");
      if (error instanceof ApiError && !isTransientApiError(error)) return;
      await waitForDelay(getRetryDelayMs(attemptCount), signal);
    }
  }
}

/** Registers the device for one session, and displays its user's messages until `signal` aborts. */
export function startPushNotifications(options: PushOptions): void {
  const { runtime, gateway, presenter, onResponse, signal } = options;
  const permissionRequest = presenter
    .requestPermission()
    .catch(createErrorReporter("push-permission"));
  const scheduleRefetch = createCoalescedTask(() => refetchNotifications(runtime.queryClient));

  // After an offline sign-out, the token belongs to the previous user until the revocation.
  function isOwnMessage(message: PushMessage): boolean {
    return message.userId === runtime.initialProfile.id;
  }

  async function displayIfPermitted(message: PushMessage): Promise<void> {
    await permissionRequest;
    const permission = await gateway.permission();
    if (permission === "granted" && !signal.aborted) await presenter.displayMessage(message);
  }

  // Also without permission, which the user can grant in Settings during the session.
  void registerDeviceWithRetry(options);
  const removeMessageListener = gateway.onMessage((message) => {
    if (!isOwnMessage(message)) return;
    scheduleRefetch();
    displayIfPermitted(message).catch(createErrorReporter("push-display"));
  });
  const removeResponseListener = presenter.addResponseListener((message) => {
    if (isOwnMessage(message)) onResponse(message);
  });
  addCleanup(signal, () => {
    removeMessageListener();
    removeResponseListener();
    // `signal` also aborts when Android destroys the activity, after which alerts must remain.
    if (useSession.getState().status === "signedOut") {
      presenter.dismissMessages().catch(createErrorReporter("push-dismissal"));
    }
  });
}
