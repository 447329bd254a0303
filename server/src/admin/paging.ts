import { DEFAULT_PAGE_SIZE, searchQuerySchema } from "@awning/contract";
import * as z from "zod";

const MAX_PAGE_NUMBER = 10_000;

export const listQuerySchema = z.object({
  q: searchQuerySchema.default(""),
  page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).catch(1),
});

export interface NumberedPage<Item> {
  items: Item[];
  pageNumber: number;
  hasNextPage: boolean;
}

/** False if the query asks for the start of the whole list. */
export function isListFiltered({ page, ...filters }: z.infer<typeof listQuerySchema>): boolean {
  return page > 1 || Object.values(filters).some(Boolean);
}

export async function readNumberedPage<Item>(
  pageNumber: number,
  readRows: (offset: number, limit: number) => Item[] | Promise<Item[]>,
): Promise<NumberedPage<Item>> {
  // The extra row shows whether a next page exists.
  const rows = await readRows((pageNumber - 1) * DEFAULT_PAGE_SIZE, DEFAULT_PAGE_SIZE + 1);
  return {
    items: rows.slice(0, DEFAULT_PAGE_SIZE),
    pageNumber,
    hasNextPage: rows.length > DEFAULT_PAGE_SIZE,
  };
}
