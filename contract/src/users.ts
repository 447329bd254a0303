import * as z from "zod";
import { createListSchema, idSchema } from "./common";

export const ROLES = ["sales", "leader", "approver"] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    employeeNo: z.string(),
    phone: z.string(),
    email: z.string(),
    avatarUrl: z.string().nullable(),
    avatarVersion: z
      .string()
      .nullable()
      .meta({ description: "Changes with the image at avatarUrl. For use in a cache key." }),
    teamId: idSchema,
    teamName: z.string(),
    roles: z.array(z.enum(ROLES)),
    active: z.boolean(),
  })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

export const profileSchema = userSchema
  .extend({
    pendingApprovalCount: z.int(),
    unreadNotificationCount: z.int(),
    isPasswordTemporary: z.boolean().default(false).meta({
      description:
        "This session was opened with a generated password, which the user must replace.",
    }),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;

export const userListSchema = createListSchema(userSchema);
