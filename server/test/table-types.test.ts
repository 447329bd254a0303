import { fileURLToPath } from "node:url";
import { generate, PostgresDialect } from "kysely-codegen";
import ts from "typescript";
import { expect, it } from "vitest";
import { setUpTestServer } from "./support/shared-server";

/** The file exists only in memory. Its location resolves the imports. */
const SOURCE_PATH = fileURLToPath(new URL("generated-tables.ts", import.meta.url));
const ROW_TYPE_SOURCE = `
  import type { Selectable } from "kysely";
  import type { Tables } from "../src/database/tables";
  export type MigratedRows = { [Name in keyof DB]: Selectable<DB[Name]> };
  export type DeclaredRows = { [Name in keyof Tables]: Selectable<Tables[Name]> };`;

const { server } = setUpTestServer();

/** Compiles `source`. `getColumnTypes` maps `table.column` to its type in an exported row map. */
function compileRowTypes(source) {
  const options = {
    strict: true,
    module: ts.ModuleKind.Preserve,
    lib: ["lib.es2023.d.ts"],
    types: ["node"],
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (path) => (path === SOURCE_PATH ? source : ts.sys.readFile(path));
  const program = ts.createProgram([SOURCE_PATH], options, host);
  const checker = program.getTypeChecker();
  const moduleSymbol = checker.getSymbolAtLocation(program.getSourceFile(SOURCE_PATH));
  const listProperties = (type) =>
    type.getProperties().map((symbol) => [symbol.name, checker.getTypeOfSymbol(symbol)]);

  function getColumnTypes(exportName) {
    const symbol = checker.tryGetMemberInModuleExports(exportName, moduleSymbol);
    return new Map(
      listProperties(checker.getDeclaredTypeOfSymbol(symbol)).flatMap(([table, rowType]) =>
        listProperties(rowType).map(([column, type]) => [`${table}.${column}`, type]),
      ),
    );
  }
  return { checker, getColumnTypes };
}

it("declares exactly the migrated columns, with their base types and nullability", async () => {
  const generatedSource = await generate({
    db: server.database,
    dialect: new PostgresDialect(),
    excludePattern: "migrations",
    outFile: null,
    // Queries read dates through JSON, as text.
    typeMapping: { date: "string", json: "object", jsonb: "object" },
  });
  const { checker, getColumnTypes } = compileRowTypes(generatedSource + ROW_TYPE_SOURCE);
  const migratedTypes = getColumnTypes("MigratedRows");
  const declaredTypes = getColumnTypes("DeclaredRows");
  expect(checker.typeToString(migratedTypes.get("stores.licence_no"))).toBe("string | null");
  expect.soft([...declaredTypes.keys()].toSorted()).toEqual([...migratedTypes.keys()].toSorted());

  // PostgreSQL reports every column of a view as nullable.
  const views = (await server.database.introspection.getTables()).filter((table) => table.isView);
  const isNullable = (type) => checker.isTypeAssignableTo(checker.getNullType(), type);
  const mismatches = [...declaredTypes].flatMap(([name, declaredType]) => {
    const migratedType = migratedTypes.get(name) ?? declaredType;
    const isViewColumn = views.some((view) => name.startsWith(`${view.name}.`));
    const isMatch =
      checker.isTypeAssignableTo(declaredType, migratedType) &&
      (isViewColumn || isNullable(declaredType) === isNullable(migratedType));
    const [declared, migrated] = [declaredType, migratedType].map((type) =>
      checker.typeToString(type),
    );
    return isMatch ? [] : [{ name, declared, migrated }];
  });
  expect(mismatches).toEqual([]);
});
