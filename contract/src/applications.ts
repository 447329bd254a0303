import * as z from "zod";
import {
  createQueryParameterSchema,
  createTolerantArraySchema,
  idSchema,
  optionalIdSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common";
import { MAX_PHOTO_COUNT } from "./photos";
import { storeSnapshotSchema } from "./snapshot";
import { STORE_FIELD_NAMES, storeFieldNameSchema } from "./store-fields";
import { countCodePoints, createOptionalTextSchema } from "./text";

export const DECISIONS = ["approved", "returned", "rejected"] as const;
export type Decision = (typeof DECISIONS)[number];

export const APPLICATION_STATUSES = ["pending", ...DECISIONS, "withdrawn"] as const;
export const applicationStatusSchema = z.enum(APPLICATION_STATUSES);
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

export const MIN_REASON_LENGTH = 5;
export const MAX_REASON_LENGTH = 200;

export const optionalReasonSchema = createOptionalTextSchema({
  maxLength: MAX_REASON_LENGTH,
  isMultiline: true,
});

export const applicationSummarySchema = z.object({
  id: idSchema,
  status: applicationStatusSchema,
  version: z.int(),
  submittedAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  reason: z.string().nullable(),
});
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

export const applicationSchema = applicationSummarySchema
  .extend({
    storeId: idSchema,
    submitterId: idSchema,
    submitterName: z.string(),
    approverId: idSchema.nullable(),
    approverName: z.string().nullable(),
    snapshot: storeSnapshotSchema,
    submissionNote: z.string().nullable(),
    flaggedFields: createTolerantArraySchema(storeFieldNameSchema, STORE_FIELD_NAMES),
    flaggedPhotoPaths: z.array(z.string()),
  })
  .meta({ id: "Application" });
export type Application = z.infer<typeof applicationSchema>;

export const applicationDetailSchema = applicationSchema
  .extend({ priorApplications: z.array(applicationSchema).meta({ description: "Newest first." }) })
  .meta({ id: "ApplicationDetail" });
export type ApplicationDetail = z.infer<typeof applicationDetailSchema>;

export const applicationOutcomeSchema = applicationSchema
  .pick({ status: true, approverId: true, approverName: true, decidedAt: true })
  .meta({ id: "ApplicationOutcome" });
export type ApplicationOutcome = z.infer<typeof applicationOutcomeSchema>;

export const submitApplicationRequestSchema = z.object({
  id: optionalIdSchema,
  note: optionalReasonSchema,
  syncVersion: z
    .int()
    .optional()
    .meta({ description: "Submits the store only if it still has this version." }),
});
export type SubmitApplicationRequest = Partial<z.infer<typeof submitApplicationRequestSchema>>;

function removeDuplicates<Value>(values: Value[] | null | undefined): Value[] {
  return [...new Set(values)];
}

export const decisionRequestSchema = z
  .object({
    decision: z.enum(DECISIONS),
    reason: optionalReasonSchema,
    version: z.int32().min(1),
    flaggedFields: z
      .array(storeFieldNameSchema)
      .max(STORE_FIELD_NAMES.length)
      .nullish()
      .transform(removeDuplicates),
    flaggedPhotoPaths: z
      .array(z.string())
      .max(MAX_PHOTO_COUNT)
      .nullish()
      .transform(removeDuplicates),
  })
  .superRefine((request, context) => {
    for (const key of ["flaggedFields", "flaggedPhotoPaths"] as const) {
      if (request.decision !== "approved" || request[key].length === 0) continue;
      context.addIssue({
        code: "custom",
        path: [key],
        message: "An approval can't mark anything for fixing.",
      });
    }
  })
  .refine(
    ({ decision, reason }) =>
      decision === "approved" || countCodePoints(reason ?? "") >= MIN_REASON_LENGTH,
    {
      path: ["reason"],
      error: `Give a reason of ${MIN_REASON_LENGTH}–${MAX_REASON_LENGTH} characters.`,
    },
  );
export type DecisionRequest = z.infer<typeof decisionRequestSchema>;

export const approvalListQuerySchema = pageQuerySchema.extend({
  tab: createQueryParameterSchema(z.enum(["pending", "done"]).default("pending")),
});
export type ApprovalListQuery = z.infer<typeof approvalListQuerySchema>;
export type ApprovalTab = ApprovalListQuery["tab"];
