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
  idSchema,
  pageQuerySchema,
  searchQuerySchema,
  timestampSchema,
} from "./common";
import { storeFieldsInputSchema, storeFieldsSchema } from "./store-fields";

export const STORE_STATUSES = ["draft", "active", "suspended", "closed"] as const;
export const storeStatusSchema = z.enum(STORE_STATUSES);
export type StoreStatus = z.infer<typeof storeStatusSchema>;

/** The status of a store's latest application, or `none` if it has no application. */
export const LATEST_APPLICATION_STATUSES = ["none", ...APPLICATION_STATUSES] as const;
export type LatestApplicationStatus = (typeof LATEST_APPLICATION_STATUSES)[number];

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
    updatedAt: timestampSchema.meta({ description: "Strictly increases with each change." }),
    latestApplication: applicationSummarySchema.nullable(),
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

export const storeDetailSchema = storeSummarySchema
  .extend({
    photoPaths: z.array(z.string()),
    applications: z.array(applicationSchema).meta({ description: "Newest first." }),
    timeline: z.array(timelineEntrySchema).meta({ description: "Newest first." }),
  })
  .meta({ id: "StoreDetail" });
export type StoreDetail = z.infer<typeof storeDetailSchema>;

export const storePageSchema = createPageSchema(storeSummarySchema);

export const storeCountsSchema = z
  .object({
    totalCount: z.int(),
    countByStoreStatus: z.record(storeStatusSchema, z.int()),
    countByApplicationStatus: z.record(z.enum(LATEST_APPLICATION_STATUSES), z.int()),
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
  };
}

export const createStoreRequestSchema = storeFieldsInputSchema.extend({ id: idSchema });
export type CreateStoreRequest = z.infer<typeof createStoreRequestSchema>;

export const updateStoreRequestSchema = createStoreRequestSchema.extend({
  revision: z.int32().min(1),
});
export type UpdateStoreRequest = z.infer<typeof updateStoreRequestSchema>;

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
});
export type StoreFilterQuery = z.infer<typeof storeFilterQuerySchema>;

export const storeListQuerySchema = storeFilterQuerySchema.extend({
  ...pageQuerySchema.shape,
  order: createQueryParameterSchema(z.enum(["updatedAt", "id"]).default("updatedAt")),
});
export type StoreListQuery = z.infer<typeof storeListQuerySchema>;
