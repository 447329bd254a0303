import { createOptionalTextSchema, createTextSchema, optionalReasonSchema } from "@awning/contract";
import * as z from "zod";

const MAX_IDENTIFIER_LENGTH = 254;

export const optionalNewOwnerSchema = createOptionalTextSchema({
  maxLength: MAX_IDENTIFIER_LENGTH,
});

export const reassignmentFormSchema = z.object({
  newOwner: createTextSchema({
    minLength: 1,
    maxLength: MAX_IDENTIFIER_LENGTH,
    requiredMessage: "Choose the new owner.",
  }),
  reason: optionalReasonSchema,
});
