import type { Role } from "@awning/contract";
import { sql, type Expression, type RawBuilder } from "kysely";
import { ApiError, createNotFoundError } from "../api-error";
import type { Services } from "../services";
import { parseJson, type JsonText } from "./json-text";
import { buildConnectionAssertion } from "./pool";
import type { Database } from "./tables";
import { runTransaction, type TransactionContext } from "./transaction";

/** The signed-in user, as the database reports them for the current request. */
export interface Actor {
  id: string;
  name: string;
  teamId: string;
  roles: Role[];
}

export interface UserTransactionContext extends TransactionContext {
  actor: Actor;
}

type SessionRow<Result> = Actor & { active: boolean; result: Result };

const NULL_EXPRESSION = sql<null>`null`;
/** A control character, which JSON text cannot contain. */
const ROW_SEPARATOR = "\x1e";

/**
 * Database access on behalf of a token, under row-level security. Every method authenticates the
 * token and applies `isAuthorized`, and throws the matching `ApiError` if either fails.
 */
export class Session {
  private actor: Actor | undefined;

  constructor(
    readonly services: Services,
    readonly tokenHash: string,
    private readonly isAuthorized: (actor: Actor) => boolean = () => true,
  ) {}

  async getActor(): Promise<Actor> {
    return this.actor ?? this.authenticateToken(this.services.requestDatabase, NULL_EXPRESSION);
  }

  /** Authenticates and runs `query` in one statement. */
  async readJsonRows<Row>(query: Expression<Row>): Promise<JsonText<Row>[]> {
    const rows = sql<string | null>`(
      select string_agg(row_to_json(result_row)::text, ${sql.lit(ROW_SEPARATOR)})
      from ${query} result_row
    )`;
    const { result } = await this.authenticateToken(this.services.requestDatabase, rows);
    return (result?.split(ROW_SEPARATOR) ?? []) as JsonText<Row>[];
  }

  /** Returns the first row of `query`, or throws NOT_FOUND for `recordDescription`. */
  async readJsonRow<Row>(
    query: Expression<Row>,
    recordDescription: string,
  ): Promise<JsonText<Row>> {
    const [row] = await this.readJsonRows(query);
    if (!row) throw createNotFoundError(recordDescription);
    return row;
  }

  /** Rows arrive as JSON, so times are strings. */
  async readRows<Row>(query: Expression<Row>): Promise<Row[]> {
    return (await this.readJsonRows(query)).map(parseJson);
  }

  async readRow<Row>(query: Expression<Row>, recordDescription: string): Promise<Row> {
    return parseJson(await this.readJsonRow(query, recordDescription));
  }

  runTransaction<Result>(
    operation: (context: UserTransactionContext) => Promise<Result>,
  ): Promise<Result> {
    return runTransaction(this.services, this.services.requestDatabase, async (context) => {
      const actor = await this.authenticateToken(context.transaction, NULL_EXPRESSION);
      return operation({ ...context, actor });
    });
  }

  // PostgreSQL evaluates the select list after the FROM function has produced its row, so the
  // identity is set before `expression` runs. Without an identity the policies match no row.
  private async authenticateToken<Result>(
    database: Database,
    expression: RawBuilder<Result>,
  ): Promise<SessionRow<Result>> {
    const { rows } = await sql<SessionRow<Result>>`
      select user_id as id, name, team_id as "teamId", roles, active, ${expression} as result
      from authenticate_session(${this.tokenHash})
      where ${buildConnectionAssertion("request", this.services.settings)}`.execute(database);
    const [row] = rows;
    if (!row) throw new ApiError("SESSION_EXPIRED", "The token is unknown, revoked or expired");
    if (!row.active) throw new ApiError("ACCOUNT_DEACTIVATED", `userId ${row.id} is deactivated`);
    if (!this.isAuthorized(row)) {
      throw new ApiError("FORBIDDEN", `roles [${row.roles.join(", ")}] do not permit this request`);
    }
    this.actor = row;
    return row;
  }
}
