import { createTextSchema, phoneSchema, usernameSchema } from "@awning/contract";
import * as z from "zod";

/** Excludes the separators, brackets and `mailto:` that an address pasted from a mail app may have. */
const EMAIL_PATTERN = /^[^\s@",;:<>()]{1,64}@[^\s@",;:<>()]+$/u;

export const teamNameSchema = createTextSchema({
  minLength: 1,
  maxLength: 50,
  requiredMessage: "Enter the team's name.",
});

export const USER_FIELD_SCHEMAS = {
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
  }).regex(EMAIL_PATTERN, "Enter an address such as name@example.com."),
  username: z.string().trim().min(1, "Enter a username.").pipe(usernameSchema),
};
