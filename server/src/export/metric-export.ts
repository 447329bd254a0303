import type { MetricValues } from "@awning/contract";
import { sql, type RawBuilder } from "kysely";
import { collateName } from "../database/collation";
import { calculateMetricValues, type MetricSums } from "../metrics/formulas";
import { METRIC_SUMS } from "../metrics/queries";
import type { OutputColumn } from "../spreadsheets/write-workbook";
import { CAN_RECEIVE_STORES } from "../users/orphaned-stores";
import { buildTeamIdBefore, createTableExporter, type DateRange } from "./export-table";

interface MetricRow {
  name: string;
  employeeNo: string;
  teamName: string;
  sums: MetricSums;
}

const METRIC_COLUMNS: Record<keyof MetricValues, Omit<OutputColumn<MetricRow>, "getValue">> = {
  newStores: { heading: "New stores", format: "integer" },
  submissions: { heading: "Submissions", format: "integer" },
  approvals: { heading: "Approvals", format: "integer" },
  rejections: { heading: "Rejections", format: "integer" },
  approvalRate: { heading: "Approval rate", format: "percentage" },
  averageApprovalHours: { heading: "Average approval hours", format: "decimal" },
};

/** Selects the entries of every team's ranking. A user who moved has a row for each team. */
function buildQuery({ from, to }: DateRange): RawBuilder<MetricRow> {
  return sql`
    select users.name, employee_no as "employeeNo", teams.name as "teamName", to_json(sums) as sums
    from (
      select user_id, team_id from daily_metrics
      where date between ${from} and ${to} and new_stores + submissions + approvals + rejections > 0
      union
      select id, ${buildTeamIdBefore(sql`${to} + 1`)} from users where ${CAN_RECEIVE_STORES}
    ) members
    join users on users.id = members.user_id
    join teams on teams.id = members.team_id,
    lateral (
      select ${METRIC_SUMS} from daily_metrics
      where user_id = members.user_id and team_id = members.team_id
        and date between ${from} and ${to}
    ) sums
    order by ${collateName("teams.name")}, ${collateName("users.name")}, employee_no`;
}

export const exportMetrics = createTableExporter<MetricRow>(buildQuery, [
  { heading: "Name", getValue: (row) => row.name, width: 24 },
  { heading: "Employee number", getValue: (row) => row.employeeNo },
  { heading: "Team", getValue: (row) => row.teamName },
  ...Object.entries(METRIC_COLUMNS).map(([key, column]) => ({
    ...column,
    getValue: (row: MetricRow) => calculateMetricValues(row.sums)[key as keyof MetricValues],
  })),
]);
