import { createOptionalTextSchema, formatRoles, MAX_PHOTO_BYTES, ROLES } from "@awning/contract";
import * as z from "zod";
import { USER_FIELD_SCHEMAS } from "../../users/field-schemas";
import type { FileRule } from "../components/Fields";
import { optionalNewOwnerSchema } from "../reassignment/form-schema";
import type { FormRecord } from "../record-versions";
import { optionalFileSchema, type FormErrorsByCode } from "../requests";
import type { StaffMember } from "./queries";

export const AVATAR_RULE: FileRule = {
  accept: "image/jpeg,image/png,image/webp",
  maxBytes: MAX_PHOTO_BYTES,
  sizeError: "This photo is too large. Choose one with fewer pixels, of up to 10 MB.",
};

export const AVATAR_ERRORS_BY_CODE: FormErrorsByCode = {
  PAYLOAD_TOO_LARGE: { avatar: AVATAR_RULE.sizeError },
  UNSUPPORTED_MEDIA_TYPE: { avatar: "This file isn't a readable JPEG, PNG or WebP photo." },
};

const { username, ...profileSchemas } = USER_FIELD_SCHEMAS;

/** The fields are in the form's order, because the first invalid one gets the focus. */
export const staffFormSchema = z.object({
  ...profileSchemas,
  avatar: optionalFileSchema,
  removeAvatar: z.coerce.boolean().default(false),
  teamId: z.guid("Choose a team.").toLowerCase(),
  // A form sends one value per checked box, and no value if none is checked.
  roles: z
    .unknown()
    .optional()
    .transform((values) => ROLES.filter((role) => [values].flat().includes(role)))
    .refine((roles) => roles.length > 0, "Choose at least one role."),
  username,
  authSubject: createOptionalTextSchema({ maxLength: 255 }),
  newOwner: optionalNewOwnerSchema,
});

export function buildMemberRecord(member: StaffMember): FormRecord {
  return {
    name: { label: "Full name", value: member.name },
    employeeNo: { label: "Employee number", value: member.employeeNo },
    phone: { label: "Phone", value: member.phone },
    email: { label: "E-mail", value: member.email },
    avatarFileId: {
      label: "Photo",
      value: member.avatarFileId,
      text: member.avatarFileId && "A new one",
    },
    teamId: { label: "Team", value: member.teamId, text: member.teamName },
    roles: { label: "Roles", value: member.roles, text: formatRoles(member.roles) },
    username: { label: "Username", value: member.username },
    authSubject: { label: "Company sign-in subject", value: member.authSubject },
    active: { label: "Access", value: member.active ? "Active" : "Deactivated" },
  };
}
