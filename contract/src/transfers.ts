import * as z from "zod";
import { optionalReasonSchema } from "./applications";
import { createListSchema, idSchema, optionalIdSchema, timestampSchema } from "./common";

export const MAX_TRANSFER_STORE_COUNT = 500;

export const transferRequestSchema = z.object({
  storeIds: z
    .array(idSchema)
    .overwrite((storeIds) => [...new Set(storeIds)])
    .min(1)
    .max(MAX_TRANSFER_STORE_COUNT),
  toUserId: idSchema,
  reason: optionalReasonSchema,
  batchId: optionalIdSchema,
});
export type TransferRequest = z.infer<typeof transferRequestSchema>;

const transferSchema = z
  .object({
    id: idSchema,
    storeId: idSchema,
    fromUserId: idSchema,
    toUserId: idSchema,
    byUserId: idSchema,
    reason: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({ id: "Transfer" });
export type Transfer = z.infer<typeof transferSchema>;

export const transferListSchema = createListSchema(transferSchema);
