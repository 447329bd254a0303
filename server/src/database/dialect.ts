import {
  PostgresDialect,
  PostgresQueryCompiler,
  SelectionNode,
  type OperationNode,
  type QueryCompiler,
} from "kysely";

const sqlBySelectList = new WeakMap<readonly OperationNode[], string>();

/** Kysely's nodes are immutable, and the queries derived from one builder share its select list. */
class CachingQueryCompiler extends PostgresQueryCompiler {
  protected override compileList(nodes: readonly OperationNode[], separator?: string): void {
    const cachedSql = sqlBySelectList.get(nodes);
    if (cachedSql !== undefined) {
      this.append(cachedSql);
      return;
    }
    const startOffset = this.getSql().length;
    const parameterCount = this.numParameters;
    super.compileList(nodes, separator);
    if (this.numParameters === parameterCount && nodes.every((node) => SelectionNode.is(node))) {
      sqlBySelectList.set(nodes, this.getSql().slice(startOffset));
    }
  }
}

/** Compiles each select list that has no parameters once, not once per statement. */
export class CachingPostgresDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new CachingQueryCompiler();
  }
}
