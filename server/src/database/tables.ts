import type { Kysely } from "kysely";
import type { AccountTables } from "./schema/accounts";
import type { ApplicationTables } from "./schema/applications";
import type { ArticleTables } from "./schema/articles";
import type { AuditTables } from "./schema/audit";
import type { ImportTables } from "./schema/imports";
import type { MetricTables } from "./schema/metrics";
import type { NotificationTables } from "./schema/notifications";
import type { StoreTables } from "./schema/stores";
import type { TransferTables } from "./schema/transfers";

export interface Tables
  extends
    AccountTables,
    ApplicationTables,
    ArticleTables,
    AuditTables,
    ImportTables,
    MetricTables,
    NotificationTables,
    StoreTables,
    TransferTables {}

export type Database = Kysely<Tables>;
