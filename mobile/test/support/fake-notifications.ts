function createInitialState() {
  return {
    /** The user's response to the permission prompt. */
    isPromptAccepted: true,
    promptCount: 0,
    channelIds: [],
    displayedRequests: [],
    foregroundHandler: null,
    lastResponse: null,
    responseListeners: new Set<(response) => void>(),
  };
}

export const notificationSystem = createInitialState();

function getPermission() {
  const { promptCount, isPromptAccepted } = notificationSystem;
  return { granted: promptCount > 0 && isPromptAccepted, canAskAgain: promptCount === 0 };
}

/** expo-notifications with the app in the foreground. As on Android 13, the prompt needs a channel. */
export const fakeNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: (handler) => (notificationSystem.foregroundHandler = handler),
  setNotificationChannelAsync: async (channelId) => notificationSystem.channelIds.push(channelId),
  getPermissionsAsync: async () => getPermission(),
  async requestPermissionsAsync() {
    if (notificationSystem.channelIds.length > 0) notificationSystem.promptCount += 1;
    return getPermission();
  },
  async scheduleNotificationAsync(request) {
    const behavior = await notificationSystem.foregroundHandler?.handleNotification({ request });
    const hasChannel = notificationSystem.channelIds.includes(request.trigger.channelId);
    if (getPermission().granted && hasChannel && behavior?.shouldShowBanner) {
      notificationSystem.displayedRequests.push(request);
    }
  },
  dismissAllNotificationsAsync: async () => (notificationSystem.displayedRequests = []),
  getLastNotificationResponse: () => notificationSystem.lastResponse,
  clearLastNotificationResponse: () => (notificationSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    notificationSystem.responseListeners.add(listener);
    return { remove: () => notificationSystem.responseListeners.delete(listener) };
  },
};

export function pressSystemNotification(request) {
  const response = { notification: { request } };
  notificationSystem.lastResponse = response;
  for (const listener of notificationSystem.responseListeners) listener(response);
}

export function resetNotifications() {
  Object.assign(notificationSystem, createInitialState());
}
