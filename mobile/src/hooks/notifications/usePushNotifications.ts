import { useEffect, useEffectEvent } from "react";
import { useAdapters } from "../../adapters/adapters";
import { startPushNotifications } from "../../sync/push";
import { useUserRuntime } from "../../sync/sync-context";
import { useOpenNotification } from "./useOpenNotification";

/** Receives the signed-in user's push messages, if the entry point passed a `pushGateway`. */
export function usePushNotifications(): void {
  const { pushGateway, notificationPresenter } = useAdapters();
  const runtime = useUserRuntime();
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(() => {
    if (!pushGateway) return;
    const controller = new AbortController();
    startPushNotifications({
      runtime,
      gateway: pushGateway,
      presenter: notificationPresenter,
      onResponse: (message) => openNotification(message),
      signal: controller.signal,
    });
    return () => controller.abort();
  }, [runtime, pushGateway, notificationPresenter]);
}
