import { sql, type Expression, type RawBuilder } from "kysely";
import type { Database } from "../database/tables";
import type { ImportColumns } from "../import/columns";
import { writeWorkbook, type OutputColumn } from "../spreadsheets/write-workbook";

const FETCH_ROW_COUNT = 2_000;

/** Inclusive bounds, as SQL dates. The connection's time zone is the company's. */
export interface DateRange {
  from: RawBuilder<string>;
  to: RawBuilder<string>;
}

export type TableExporter = (
  transaction: Database,
  sheetName: string,
  range: DateRange,
) => Promise<{ workbook: Buffer; rowCount: number }>;

/** Returns an exporter that streams the query's rows through a cursor, from one snapshot. */
export function createTableExporter<Row>(
  buildQuery: (range: DateRange) => Expression<Row>,
  columns: OutputColumn<Row>[],
): TableExporter {
  return async (transaction, name, range) => {
    let rowCount = 0;
    async function* fetchRows(): AsyncGenerator<Row> {
      await sql`declare export_rows no scroll cursor for ${buildQuery(range)}`.execute(transaction);
      for (;;) {
        const { rows } = await sql<Row>`fetch ${sql.lit(FETCH_ROW_COUNT)} from export_rows`.execute(
          transaction,
        );
        rowCount += rows.length;
        yield* rows;
        if (rows.length < FETCH_ROW_COUNT) return;
      }
    }
    const workbook = await writeWorkbook({ name, columns, rows: fetchRows() });
    return { workbook, rowCount };
  };
}

/** Returns every column that the import reads, so that an exported file can be imported. */
export function listImportableColumns<Key extends string, Row>(
  columns: ImportColumns<Key>,
  getValue: (row: Row, key: Key) => string | null,
): OutputColumn<Row>[] {
  return (Object.keys(columns) as Key[]).map((key) => ({
    ...columns[key],
    getValue: (row) => getValue(row, key),
  }));
}

/** A workbook's dates have no time zone. The result's UTC fields are the company's local time. */
export function convertToLocalTime(instant: Expression<unknown>): RawBuilder<Date | null> {
  return sql`${instant}::timestamp at time zone 'UTC'`;
}

/** Returns the team that the row of `users` was in until `instant`. */
export function buildTeamIdBefore(instant: Expression<unknown>): RawBuilder<string> {
  return sql`coalesce((
    select previous_team_id from team_changes
    where team_changes.user_id = users.id and at >= ${instant} order by at limit 1
  ), users.team_id)`;
}

export function formatYesNo(value: boolean): string {
  return value ? "Yes" : "No";
}

export function formatStatus(status: string): string {
  return status === "none" ? "Not submitted" : status.charAt(0).toUpperCase() + status.slice(1);
}
