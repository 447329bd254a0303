import type { ColumnType, Generated, GeneratedAlways } from "kysely";

export type Timestamp = ColumnType<Date, Date | string | undefined, Date | string>;

export interface TimelineColumns {
  id: Generated<string>;
  store_id: string;
  at: Timestamp;
  sequence_number: GeneratedAlways<string>;
}
