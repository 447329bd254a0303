import {
  STORE_FIELD_LABELS,
  STORE_FIELD_NAMES,
  type ApplicationStatus,
  type StoreSnapshot,
} from "@awning/contract";
import { sql, type RawBuilder } from "kysely";
import { STORE_COLUMNS } from "../import/columns";
import {
  buildTeamIdBefore,
  convertToLocalTime,
  createTableExporter,
  formatStatus,
  formatYesNo,
  type DateRange,
} from "./export-table";

interface ApplicationRow {
  storeId: string;
  snapshot: StoreSnapshot;
  version: number;
  submitterName: string;
  employeeNo: string;
  submissionTeamName: string;
  submissionTime: Date;
  status: ApplicationStatus;
  decisionTime: Date | null;
  decisionTeamName: string | null;
  approverName: string | null;
  reason: string | null;
  hours: number | null;
  isDecidedInRange: boolean;
  isFirstApproval: boolean;
  isImportedStore: boolean;
}

/** Selects the applications that were submitted or decided in the range, as the figures count them. */
function buildQuery({ from, to }: DateRange): RawBuilder<ApplicationRow> {
  const isDecidedInRange = sql`decided_at::date between ${from} and ${to}`;
  return sql`
    select store_id as "storeId", snapshot, version, submitter_name as "submitterName",
      employee_no as "employeeNo", teams.name as "submissionTeamName",
      ${convertToLocalTime(sql`submitted_at`)} as "submissionTime", applications.status,
      ${convertToLocalTime(sql`decided_at`)} as "decisionTime",
      (select name from teams where decided_at is not null
        and id = ${buildTeamIdBefore(sql`decided_at`)}) as "decisionTeamName",
      approver_name as "approverName", reason,
      (extract(epoch from decided_at - submitted_at) / 3600)::float8 as hours,
      (${isDecidedInRange}) is true as "isDecidedInRange",
      (version = (select min(version) from applications approvals
        where approvals.store_id = stores.id and approvals.status = 'approved')) is true
        as "isFirstApproval",
      imported_at is not null as "isImportedStore"
    from applications
    join stores on stores.id = store_id
    join users on users.id = submitter_id
    join teams on teams.id = submitter_team_id
    where submitted_at::date between ${from} and ${to} or ${isDecidedInRange}
    order by submitted_at, applications.id`;
}

export const exportApplications = createTableExporter<ApplicationRow>(buildQuery, [
  ...STORE_FIELD_NAMES.map((fieldName) => ({
    heading: STORE_FIELD_LABELS[fieldName],
    width: STORE_COLUMNS[fieldName].width,
    getValue: (row: ApplicationRow) => row.snapshot[fieldName],
  })),
  { heading: "Version", getValue: (row) => row.version, format: "integer", width: 12 },
  { heading: "Submitter", getValue: (row) => row.submitterName, width: 24 },
  { heading: "Employee number", getValue: (row) => row.employeeNo },
  { heading: "Team", getValue: (row) => row.submissionTeamName },
  { heading: "Submitted", getValue: (row) => row.submissionTime, format: "dateTime", width: 18 },
  { heading: "Decision", getValue: (row) => formatStatus(row.status) },
  { heading: "Decided", getValue: (row) => row.decisionTime, format: "dateTime", width: 18 },
  { heading: "Hours", getValue: (row) => row.hours, format: "decimal", width: 12 },
  { heading: "First approval", getValue: (row) => formatYesNo(row.isFirstApproval) },
  { heading: "Decided in period", getValue: (row) => formatYesNo(row.isDecidedInRange) },
  { heading: "Team when decided", getValue: (row) => row.decisionTeamName },
  { heading: "Approver", getValue: (row) => row.approverName, width: 24 },
  { heading: "Reason", getValue: (row) => row.reason, width: 40 },
  { heading: "Imported store", getValue: (row) => formatYesNo(row.isImportedStore) },
  { heading: "Store ID", getValue: (row) => row.storeId, width: 38 },
]);
