import {
  createOptionalTextSchema,
  createTextSchema,
  MAX_PHOTO_BYTES,
  phoneSchema,
  ROLES,
  usernameSchema,
} from "@awning/contract";
import * as z from "zod";
import type { UserInput } from "../../users/user-operations";
import type { FileRule } from "../components/Fields";
import { optionalFileSchema, type FormErrorsByCode } from "../requests";

export const AVATAR_RULE: FileRule = {
  accept: "image/jpeg,image/png,image/webp",
  maxBytes: MAX_PHOTO_BYTES,
  sizeError: "This photo is too large. Choose one of up to 10 MB and 120 megapixels.",
};

export const AVATAR_ERRORS_BY_CODE: FormErrorsByCode = {
  PAYLOAD_TOO_LARGE: { avatar: AVATAR_RULE.sizeError },
  UNSUPPORTED_MEDIA_TYPE: { avatar: "This file isn't a readable JPEG, PNG or WebP photo." },
};

export const staffFormSchema = z
  .object({
    name: createTextSchema({ minLength: 1, maxLength: 50, requiredMessage: "Enter their name." }),
    employeeNo: createTextSchema({
      minLength: 1,
      maxLength: 50,
      requiredMessage: "Enter their employee number.",
    }),
    phone: phoneSchema,
    email: createTextSchema({
      minLength: 1,
      maxLength: 254,
      requiredMessage: "Enter their e-mail address.",
    }).regex(z.regexes.unicodeEmail, "Enter an address such as name@example.com."),
    avatar: optionalFileSchema,
    removeAvatar: z.coerce.boolean().default(false),
    teamId: z.guid("Choose a team.").toLowerCase(),
    // A form sends one value per checked box, and no value if none is checked.
    roles: z
      .unknown()
      .optional()
      .transform((values) => ROLES.filter((role) => [values].flat().includes(role)))
      .refine((roles) => roles.length > 0, "Choose at least one role."),
    username: z.string().trim().min(1, "Enter a username.").pipe(usernameSchema),
    authSubject: createOptionalTextSchema({ maxLength: 255 }),
  })
  .transform(({ avatar, removeAvatar, ...fields }): UserInput => ({
    ...fields,
    avatar: avatar ?? (removeAvatar ? null : undefined),
  }));
