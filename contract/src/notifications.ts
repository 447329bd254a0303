import * as z from "zod";
import {
  createPageSchema,
  createTolerantArraySchema,
  idSchema,
  MAX_PAGE_SIZE,
  timestampSchema,
} from "./common";
import { createTextSchema } from "./text";

const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    type: z.enum(["rejected", "returned", "overdue", "transferred", "suspended"]),
    title: z.string(),
    body: z.string(),
    storeId: idSchema.nullable(),
    applicationId: idSchema.nullable(),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationType = Notification["type"];

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  items: createTolerantArraySchema(
    notificationSchema,
    notificationSchema.shape.type.options,
    "type",
  ),
});

export const markNotificationsReadRequestSchema = z
  .object({
    ids: z.array(idSchema).max(MAX_PAGE_SIZE).nullish(),
    markAll: z.boolean().nullish(),
  })
  .refine(({ ids, markAll }) => Boolean(ids) !== Boolean(markAll), {
    path: ["ids"],
    error: "Expected exactly one of ids and markAll: true",
  });
export type MarkNotificationsReadRequest = z.infer<typeof markNotificationsReadRequestSchema>;

export const registerDeviceRequestSchema = z.object({
  token: createTextSchema({ minLength: 1, maxLength: 512 }),
  platform: createTextSchema({ minLength: 1, maxLength: 20 }),
});
export type RegisterDeviceRequest = z.infer<typeof registerDeviceRequestSchema>;

/** The payload that the server's `PushSender` delivers to the app's `PushGateway`. */
export const pushMessageSchema = notificationSchema.omit({ read: true, createdAt: true });
export type PushMessage = z.infer<typeof pushMessageSchema>;
