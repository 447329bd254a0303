import * as z from "zod";
import { createTextSchema } from "./text";

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;
export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_SEARCH_QUERY_LENGTH = 200;

/** Lower-cased, so that ids compare equal as strings exactly when PostgreSQL finds them equal. */
export const idSchema = z.guid().toLowerCase();
export const optionalIdSchema = idSchema
  .nullable()
  .transform((id) => id ?? undefined)
  .optional();
export const timestampSchema = z.iso.datetime();
export const idParamsSchema = z.object({ id: idSchema });
export const searchQuerySchema = createTextSchema({
  minLength: 0,
  maxLength: MAX_SEARCH_QUERY_LENGTH,
});

/** An empty query parameter, as in `?date=`, counts as an absent one. */
export function createQueryParameterSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodPreprocess<Schema> {
  return z.preprocess((value) => (value === "" ? undefined : value), schema);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: createQueryParameterSchema(
    z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  ),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Skips an item unless it, or its `key`, is one of `knownValues`: a later server may add others. */
export function createTolerantArraySchema<Item extends z.ZodType>(
  itemSchema: Item,
  knownValues: readonly unknown[],
  key?: string,
): z.ZodPreprocess<z.ZodArray<Item>> {
  const isKnownItem = (item: Record<string, unknown> | null): boolean =>
    knownValues.includes(key ? item?.[key] : item);
  return z.preprocess(
    (items) => (Array.isArray(items) ? items.filter(isKnownItem) : items),
    z.array(itemSchema),
  );
}

export function createIdListSchema(
  maxIdCount: number,
): z.ZodObject<{ ids: z.ZodArray<typeof idSchema> }> {
  return z.object({ ids: z.array(idSchema).min(1).max(maxIdCount) });
}
