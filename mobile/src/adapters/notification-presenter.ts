import { pushMessageSchema, type PushMessage } from "@awning/contract";
import * as Notifications from "expo-notifications";
import type { PushMessageHandler } from "./push-gateway";

/** Displays push messages outside the app's own screens. */
export interface NotificationPresenter {
  /** Prompts the user, if the system still allows it. Call it before `displayMessage`. */
  requestPermission(): Promise<void>;
  displayMessage(message: PushMessage): Promise<void>;
  /**
   * Calls `handler` once for each pressed message, including the one that started the app. Returns
   * a function that removes it.
   */
  addResponseListener(handler: PushMessageHandler): () => void;
  dismissMessages(): Promise<void>;
}

const CHANNEL_ID = "store-alerts";

/** Without a handler, the system hides a notification while the app is in the foreground. */
const FOREGROUND_HANDLER: Notifications.NotificationHandler = {
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
};

export function createSystemNotificationPresenter(): NotificationPresenter {
  // The response that started the app can arrive both as the last response and as an event.
  const handledMessageIds = new Set<string>();

  return {
    async requestPermission() {
      Notifications.setNotificationHandler(FOREGROUND_HANDLER);
      // Android 13 and later show no permission prompt until a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Store alerts",
        importance: Notifications.AndroidImportance.HIGH,
      });
      // `status` cannot be used: Android reports "denied" before its first prompt.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },
    async displayMessage(message) {
      await Notifications.scheduleNotificationAsync({
        identifier: message.id,
        content: { title: message.title, body: message.body, data: message },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    addResponseListener(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const message = pushMessageSchema.safeParse(
          response.notification.request.content.data,
        ).data;
        if (!message || handledMessageIds.has(message.id)) return;
        handledMessageIds.add(message.id);
        handler(message);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    dismissMessages: () => Notifications.dismissAllNotificationsAsync(),
  };
}
