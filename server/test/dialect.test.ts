import { sql } from "kysely";
import { expect, it } from "vitest";
import { CachingPostgresDialect } from "../src/database/dialect";
import { STORE_DETAIL_QUERY } from "../src/stores/selections";

const compiler = new CachingPostgresDialect({ pool: null }).createQueryCompiler();

it.each([
  ["without parameters", STORE_DETAIL_QUERY],
  ["with a parameter", STORE_DETAIL_QUERY.select(sql`${"value"}`.as("constant"))],
])("compiles a reused select list %s as Kysely does", (_, query) => {
  for (const id of ["first", "second"]) {
    const { query: node, sql: text, parameters, queryId } = query.where("id", "=", id).compile();
    expect(compiler.compileQuery(node, queryId)).toMatchObject({ sql: text, parameters });
  }
});
