import { createTextSchema, phoneSchema, usernameSchema } from "@awning/contract";
import * as z from "zod";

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
  }).regex(z.regexes.unicodeEmail, "Enter an address such as name@example.com."),
  username: z.string().trim().min(1, "Enter a username.").pipe(usernameSchema),
};
