import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/tables";

export function buildCategoryCondition(category: string): RawBuilder<boolean> {
  return sql`get_category_key(category) = get_category_key(${category})`;
}

/** Serialises article writes, each of which may read or change the category of other articles. */
export async function lockCategories(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock('articles'::regclass::bigint)`.execute(transaction);
}

/** Returns the spelling of `category` that articles already have, if any has it. */
async function findCategory(transaction: Database, category: string): Promise<string | undefined> {
  const article = await transaction
    .selectFrom("articles")
    .select("category")
    .where(buildCategoryCondition(category))
    .limit(1)
    .executeTakeFirst();
  return article?.category;
}

/**
 * Returns the category to store for an article. A new spelling of its `currentCategory` is a
 * correction, which applies to every article of that category.
 */
export async function resolveCategory(
  transaction: Database,
  category: string,
  currentCategory?: string,
): Promise<string> {
  const storedCategory = (await findCategory(transaction, category)) ?? category;
  if (storedCategory !== currentCategory || storedCategory === category) return storedCategory;
  await transaction
    .updateTable("articles")
    .set({ category })
    .where("category", "=", storedCategory)
    .execute();
  return category;
}
