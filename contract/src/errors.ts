import * as z from "zod";

export const HTTP_STATUS_BY_ERROR_CODE = {
  VALIDATION_FAILED: 400,
  INVALID_CREDENTIALS: 401,
  SESSION_EXPIRED: 401,
  ACCOUNT_LOCKED: 403,
  ACCOUNT_DEACTIVATED: 403,
  FORBIDDEN: 403,
  SELF_APPROVAL: 403,
  NOT_FOUND: 404,
  APPLICATION_PENDING: 409,
  APPLICATION_ALREADY_DECIDED: 409,
  APPLICATION_WITHDRAWN: 409,
  APPLICATION_VERSION_MISMATCH: 409,
  REVISION_CONFLICT: 409,
  ID_CONFLICT: 409,
  STORE_HAS_APPLICATIONS: 409,
  STORE_READ_ONLY: 409,
  STORE_NOT_APPROVED: 409,
  STORE_ALREADY_APPROVED: 409,
  PHOTO_LIMIT_EXCEEDED: 409,
  INVALID_TRANSFER_TARGET: 409,
  ALREADY_OWNER: 409,
  PAYLOAD_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  DATABASE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const errorDetailsSchema = z
  .object({
    fields: z.record(z.string(), z.string()),
    status: z.string(),
    approverName: z.string().nullable(),
    decidedAt: z.string().nullable(),
    storeIds: z.array(z.string()),
    lockedUntil: z.string().meta({ description: "When password sign-in is possible again." }),
  })
  .partial();
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    details: errorDetailsSchema.optional(),
  })
  .meta({ id: "Error" });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Maps each top-level field to its first error. An error of the whole input has the key `body`. */
export function getFieldErrors(error: z.ZodError): Record<string, string> {
  const fieldErrors: Record<string, string> = {};
  for (const issue of error.issues) fieldErrors[String(issue.path[0] ?? "body")] ??= issue.message;
  return fieldErrors;
}
