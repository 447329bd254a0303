import pg from "pg";
import { ApiError, createUnavailableError } from "../api-error";

const DEADLOCK_SQLSTATE = "40P01";
const LOCK_TIMEOUT_SQLSTATE = "55P03";
const STATEMENT_TIMEOUT_SQLSTATE = "57014";
const READ_ONLY_SQLSTATE = "25006";
/** A prepared statement is missing, or exists already. */
const PREPARED_STATEMENT_SQLSTATES = ["26000", "42P05"];
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const CONNECTION_FAILURE_SQLSTATE_PATTERN = /^(08|53|57)/;

export function createOutageError(cause: unknown): ApiError {
  const message = PREPARED_STATEMENT_SQLSTATES.includes(findDatabaseError(cause)?.code ?? "")
    ? "The database connection lost its state, as behind a pooler in transaction mode"
    : "The database is unavailable";
  return createUnavailableError(message, cause);
}

/** Returns PostgreSQL's own error: `error` itself, or its cause. */
function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const candidate = error instanceof ApiError ? error.cause : error;
  return candidate instanceof pg.DatabaseError ? candidate : undefined;
}

/** PostgreSQL cancelled the statement, and the connection remains usable. */
export function isServerTimeout(error: unknown): boolean {
  const code = findDatabaseError(error)?.code;
  return code === LOCK_TIMEOUT_SQLSTATE || code === STATEMENT_TIMEOUT_SQLSTATE;
}

/** A read-only connection counts: after a failover, only a new one reaches the new primary. */
export function isConnectionFailure(queryError: unknown): boolean {
  const code = findDatabaseError(queryError)?.code;
  return (
    !code ||
    code === READ_ONLY_SQLSTATE ||
    PREPARED_STATEMENT_SQLSTATES.includes(code) ||
    CONNECTION_FAILURE_SQLSTATE_PATTERN.test(code)
  );
}

/** `stores_owner_fkey` fails when an administrator renames or moves the owner concurrently. */
export function isRetryable(transactionError: unknown): boolean {
  const { code, constraint } = findDatabaseError(transactionError) ?? {};
  return (
    code === DEADLOCK_SQLSTATE ||
    code === LOCK_TIMEOUT_SQLSTATE ||
    constraint === "stores_owner_fkey"
  );
}

/** False after a lost connection, because the commit may then have succeeded. */
export function isRolledBack(transactionError: unknown): boolean {
  return (
    !(transactionError instanceof ApiError && transactionError.code === "DATABASE_UNAVAILABLE") ||
    isServerTimeout(transactionError) ||
    findDatabaseError(transactionError)?.code === READ_ONLY_SQLSTATE
  );
}
