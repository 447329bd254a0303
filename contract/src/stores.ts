import * as z from "zod";
import {
  APPLICATION_STATUSES,
  applicationSchema,
  applicationStatusSchema,
  applicationSummarySchema,
} from "./applications";
import {
  createPageSchema,
  createQueryParameterSchema,
  createTolerantArraySchema,
  idSchema,
  pageQuerySchema,
  searchQuerySchema,
  timestampSchema,
} from "./common";
import { storeSnapshotSchema } from "./snapshot";
import { storeEditSchema, storeNoteSchema, storeUpdateSchema } from "./store-activity";
import { storeFieldsInputSchema, storeFieldsSchema } from "./store-fields";

export const STORE_STATUSES = ["draft", "active", "suspended", "closed"] as const;
export const storeStatusSchema = z.enum(STORE_STATUSES);
export type StoreStatus = z.infer<typeof storeStatusSchema>;

/** The status of a store's latest application, or `none` if it has no application. */
export const LATEST_APPLICATION_STATUSES = ["none", ...APPLICATION_STATUSES] as const;
export type LatestApplicationStatus = (typeof LATEST_APPLICATION_STATUSES)[number];

/** The groups by which lists filter and count stores. See `getStoreStage`. */
export const STORE_STAGES = [...LATEST_APPLICATION_STATUSES, "inactive"] as const;
export type StoreStage = (typeof STORE_STAGES)[number];

export const storeSummarySchema = storeFieldsSchema
  .extend({
    id: idSchema,
    ownerId: idSchema,
    ownerName: z.string(),
    teamId: idSchema,
    status: storeStatusSchema,
    statusReason: z
      .string()
      .nullable()
      .meta({ description: "The administrator's reason while the store is suspended or closed." }),
    revision: z.int(),
    photoCount: z.int(),
    coverPhotoPath: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema.meta({
      description: "The last change that a person made to the store.",
    }),
    syncVersion: z
      .int()
      .meta({ description: "A random number that changes with anything in the detail." }),
    latestApplication: applicationSummarySchema.nullable(),
    hasApprovedSnapshot: z
      .boolean()
      .meta({ description: "True once approved, or imported as active." }),
    hasUnapprovedChanges: z.boolean(),
    isArchived: z.boolean(),
    unseenUpdate: storeUpdateSchema.nullable(),
  })
  .meta({ id: "StoreSummary" });
export type StoreSummary = z.infer<typeof storeSummarySchema>;

const timelineEntryBaseSchema = z.object({
  id: idSchema,
  actorName: z.string(),
  at: timestampSchema,
  note: z.string().nullable(),
});

const timelineEntrySchema = z
  .discriminatedUnion("kind", [
    timelineEntryBaseSchema.extend({
      kind: z.literal("application"),
      applicationId: idSchema,
      version: z.int(),
      fromStatus: applicationStatusSchema.nullable(),
      toStatus: applicationStatusSchema,
    }),
    timelineEntryBaseSchema.extend({
      kind: z.literal("transfer"),
      fromUserName: z.string(),
      toUserName: z.string(),
    }),
    timelineEntryBaseSchema.extend({
      kind: z.literal("storeStatus"),
      fromStatus: storeStatusSchema,
      toStatus: storeStatusSchema,
    }),
  ])
  .meta({ id: "TimelineEntry" });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const TIMELINE_KINDS = timelineEntrySchema.options.map((option) => option.shape.kind.value);

export const storeDetailSchema = storeSummarySchema
  .extend({
    photoPaths: z.array(z.string()),
    applications: z.array(applicationSchema).meta({ description: "Newest first." }),
    timeline: createTolerantArraySchema(timelineEntrySchema, TIMELINE_KINDS, "kind").meta({
      description: "Newest first.",
    }),
    approvedSnapshot: storeSnapshotSchema.nullable(),
    edits: z.array(storeEditSchema).meta({ description: "Newest first." }),
    notes: z.array(storeNoteSchema).meta({ description: "Newest first. Empty for an approver." }),
  })
  .meta({ id: "StoreDetail" });
export type StoreDetail = z.infer<typeof storeDetailSchema>;

export const storePageSchema = createPageSchema(storeSummarySchema);

export const storeCountsSchema = z
  .object({
    totalCount: z.int(),
    countByStoreStatus: z.record(storeStatusSchema, z.int()),
    countByApplicationStatus: z.record(z.enum(LATEST_APPLICATION_STATUSES), z.int()),
    countByStage: z.record(z.enum(STORE_STAGES), z.int()),
  })
  .meta({ id: "StoreCounts" });
export type StoreCounts = z.infer<typeof storeCountsSchema>;

function createZeroCounts<Key extends string>(keys: readonly Key[]): Record<Key, number> {
  return Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;
}

export function createEmptyStoreCounts(): StoreCounts {
  return {
    totalCount: 0,
    countByStoreStatus: createZeroCounts(STORE_STATUSES),
    countByApplicationStatus: createZeroCounts(LATEST_APPLICATION_STATUSES),
    countByStage: createZeroCounts(STORE_STAGES),
  };
}

export const createStoreRequestSchema = storeFieldsInputSchema.extend({ id: idSchema });
export type CreateStoreRequest = z.infer<typeof createStoreRequestSchema>;

export const restoreStoreRequestSchema = z.object({ revision: z.int32().min(1) });

export const updateStoreRequestSchema = createStoreRequestSchema.extend(
  restoreStoreRequestSchema.shape,
);
export type UpdateStoreRequest = z.infer<typeof updateStoreRequestSchema>;

export const deleteStoreQuerySchema = z.object({
  syncVersion: createQueryParameterSchema(z.coerce.number().int().optional()).meta({
    description: "Deletes the store only if it still has this version.",
  }),
});

function createCommaSeparatedSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[], string> {
  const valuesSchema: z.ZodType<Value[], string[]> = z.array(z.literal(values));
  return z
    .string()
    .meta({ description: `Comma-separated list of: ${values.join(", ")}.` })
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(valuesSchema);
}

export const storeFilterQuerySchema = z.object({
  scope: createQueryParameterSchema(z.enum(["own", "team"]).default("own")),
  ownerId: createQueryParameterSchema(idSchema.optional()),
  q: searchQuerySchema.optional(),
  status: createCommaSeparatedSchema(STORE_STATUSES).optional(),
  application: createCommaSeparatedSchema(LATEST_APPLICATION_STATUSES).optional(),
  stage: createCommaSeparatedSchema(STORE_STAGES).optional(),
  district: createQueryParameterSchema(storeFieldsInputSchema.shape.district.optional()),
  category: createQueryParameterSchema(storeFieldsInputSchema.shape.category.optional()),
});
export type StoreFilterQuery = z.infer<typeof storeFilterQuerySchema>;

export const storeListQuerySchema = storeFilterQuerySchema.extend({
  ...pageQuerySchema.shape,
  order: createQueryParameterSchema(z.enum(["updatedAt", "id"]).default("updatedAt")),
});
export type StoreListQuery = z.infer<typeof storeListQuerySchema>;
