import * as z from "zod";
import { applicationDetailSchema, applicationSchema, type Application } from "./applications";
import { createPageSchema, idSchema, optionalIdSchema, timestampSchema } from "./common";
import { duplicateSchema } from "./duplicates";
import type { StoreSnapshot } from "./snapshot";
import { storeDetailSchema } from "./stores";

export const CLAIM_DURATION_MS = 180_000;

export const applicationClaimSchema = z
  .object({ approverId: idSchema, approverName: z.string(), expiresAt: timestampSchema })
  .meta({ id: "ApplicationClaim" });
export type ApplicationClaim = z.infer<typeof applicationClaimSchema>;

const approvalItemSchema = applicationSchema
  .extend({ claim: applicationClaimSchema.nullable() })
  .meta({ id: "ApprovalItem" });
export type ApprovalItem = z.infer<typeof approvalItemSchema>;
export const approvalPageSchema = createPageSchema(approvalItemSchema);

export const applicationReviewSchema = applicationDetailSchema
  .extend({
    duplicates: z.array(duplicateSchema).meta({
      description: "The 10 strongest, first. Empty unless the user may decide the application.",
    }),
    store: storeDetailSchema
      .pick({ status: true, statusReason: true, approvedSnapshot: true })
      .nullable()
      .meta({ description: "The store's current state. Null unless the application is pending." }),
  })
  .meta({ id: "ApplicationReview" });
export type ApplicationReview = z.infer<typeof applicationReviewSchema>;

export const claimNextRequestSchema = z.object({
  previousId: optionalIdSchema.meta({
    description: "Starts after this application, and then continues with the oldest.",
  }),
});
export const claimNextResponseSchema = z.object({ applicationId: idSchema.nullable() });

export const queuePositionSchema = z
  .object({
    aheadCount: z.int(),
    medianDecisionHours: z.number().nullable(),
    isInReview: z.boolean(),
  })
  .meta({ id: "QueuePosition" });
export type QueuePosition = z.infer<typeof queuePositionSchema>;

export const recentReasonsSchema = z.object({
  returned: z.array(z.string()),
  rejected: z.array(z.string()),
});
export type RecentReasons = z.infer<typeof recentReasonsSchema>;
export type DecisionWithReason = keyof RecentReasons;

export type ApplicationFlags = Pick<Application, "flaggedFields" | "flaggedPhotoPaths">;

/** Returns the flags of `application` whose value or photo is still the same in `current`. */
export function getUnchangedFlags(
  { snapshot, flaggedFields, flaggedPhotoPaths }: Application,
  current: StoreSnapshot,
): ApplicationFlags {
  return {
    flaggedFields: flaggedFields.filter((fieldName) => snapshot[fieldName] === current[fieldName]),
    flaggedPhotoPaths: flaggedPhotoPaths.filter((path) => current.photoPaths.includes(path)),
  };
}
