import { randomUUID } from "node:crypto";
import { markNotificationsReadRequestSchema, registerDeviceRequestSchema } from "@awning/contract";
import { createPage } from "./store-routes";

/** Adds the notification routes. Returns a function that notifies a user. */
export function addNotificationRoutes(server) {
  const notifications = [];
  const listNotifications = (user) => notifications.filter(({ userId }) => userId === user.id);

  function updateUnreadCount(user) {
    user.unreadNotificationCount = listNotifications(user).filter(({ read }) => !read).length;
  }

  server.addRoute("GET /notifications", ({ user, query }) =>
    createPage(listNotifications(user), query),
  );
  server.addRoute("POST /notifications/read", ({ user, body }) => {
    const { ids, markAll } = markNotificationsReadRequestSchema.parse(body);
    for (const notification of listNotifications(user)) {
      if (markAll || ids.includes(notification.id)) notification.read = true;
    }
    updateUnreadCount(user);
    if (server.isEmittingEvents)
      server.emitEvent("notification:read", {}, ({ id }) => id === user.id);
  });
  server.addRoute("POST /devices", ({ body }) => void registerDeviceRequestSchema.parse(body));

  return function notifyUser(user, overrides = {}) {
    const notification = {
      id: randomUUID(),
      userId: user.id,
      type: "rejected",
      title: "North Tea House was rejected",
      body: "Maya Chen: The licence has expired.",
      storeId: null,
      applicationId: null,
      read: false,
      createdAt: new Date().toISOString(),
      ...overrides,
    };
    notifications.unshift(notification);
    updateUnreadCount(user);
    if (server.isEmittingEvents) {
      const payload = { notificationId: notification.id };
      server.emitEvent("notification:created", payload, ({ id }) => id === user.id);
    }
    return notification;
  };
}
