import {
  canReceiveStores,
  getDefaultMetricScope,
  getPeriodEndDate,
  getPeriodStartDate,
  TREND_PERIOD_COUNT,
  type MetricPeriod,
  type Metrics,
  type MetricScope,
  type MetricsQuery,
  type RankingEntry,
  type User,
} from "@awning/contract";
import { sql, type RawBuilder } from "kysely";
import { CURRENT_TEAM_ID, CURRENT_USER_ID } from "../database/expressions";
import type { Session } from "../database/session";
import { calculateMetricValues, rankMembers, ZERO_METRIC_SUMS, type MetricSums } from "./formulas";

type MemberRow = MetricSums &
  Pick<User, "id" | "name" | "roles" | "active"> & { wasMember: boolean };

/** The connection's time zone is the company's. */
const CURRENT_DATE_QUERY = sql<{ currentDate: string }>`(select current_date as "currentDate")`;

export const METRIC_SUMS = sql`
  coalesce(sum(new_stores), 0) as "newStores", coalesce(sum(submissions), 0) as submissions,
  coalesce(sum(approvals), 0) as approvals, coalesce(sum(rejections), 0) as rejections,
  coalesce(sum(approval_hours_sum), 0) as "approvalHoursSum"`;

const SOURCE_BY_SCOPE: Record<MetricScope, RawBuilder<unknown>> = {
  own: sql`(select * from daily_metrics where user_id = ${CURRENT_USER_ID}) metrics`,
  team: sql`(select * from daily_metrics where team_id = ${CURRENT_TEAM_ID}) metrics`,
  company: sql`company_daily_metrics`,
};

/** Returns the sums of each period from `firstDate` to `lastDate`, by the period's start date. */
async function readPeriodSums(
  session: Session,
  scope: MetricScope,
  period: MetricPeriod,
  firstDate: string,
  lastDate: string,
): Promise<Map<string, MetricSums>> {
  const rows = await session.readRows(sql<MetricSums & { startDate: string }>`(
    select date_trunc(${period}, date::timestamp)::date as "startDate", ${METRIC_SUMS}
    from ${SOURCE_BY_SCOPE[scope]}
    where date between ${firstDate} and ${lastDate}
    group by 1
  )`);
  return new Map(rows.map((row) => [row.startDate, row]));
}

/** Everyone with figures is ranked, so that the ranking sums to the team's total. */
function isRanked(member: MemberRow): boolean {
  if (member.wasMember && canReceiveStores(member)) return true;
  return member.newStores + member.submissions + member.approvals + member.rejections > 0;
}

async function readRanking(
  session: Session,
  startDate: string,
  endDate: string,
): Promise<RankingEntry[]> {
  const members = await session.readRows(sql<MemberRow>`(
    select id, name, roles, active, was_member as "wasMember", sums.*
    from list_team_history(${endDate}) members, lateral (
      select ${METRIC_SUMS} from ${SOURCE_BY_SCOPE.team}
      where user_id = members.id and date between ${startDate} and ${endDate}
    ) sums
  )`);
  return rankMembers(
    members.filter(isRanked).map((member) => ({
      userId: member.id,
      name: member.name,
      ...calculateMetricValues(member),
    })),
  );
}

export async function getMetrics(session: Session, query: MetricsQuery): Promise<Metrics> {
  const { currentDate } = await session.readRow(CURRENT_DATE_QUERY, "The current date");
  const { period, date = currentDate } = query;
  const scope = query.scope ?? getDefaultMetricScope(await session.getActor());
  const startDate = getPeriodStartDate(period, date);
  const endDate = getPeriodEndDate(period, date);
  const trendStartDate = getPeriodStartDate(period, date, 1 - TREND_PERIOD_COUNT);

  const [sumsByStartDate, ranking] = await Promise.all([
    readPeriodSums(session, scope, period, trendStartDate, endDate),
    scope === "company" ? [] : readRanking(session, startDate, endDate),
  ]);
  const getValues = (periodStartDate: string): Metrics["totals"] =>
    calculateMetricValues(sumsByStartDate.get(periodStartDate) ?? ZERO_METRIC_SUMS);
  const trend = Array.from({ length: TREND_PERIOD_COUNT }, (_, index) => {
    const periodStartDate = getPeriodStartDate(period, trendStartDate, index);
    return { startDate: periodStartDate, ...getValues(periodStartDate) };
  });
  return { scope, startDate, endDate, currentDate, totals: getValues(startDate), trend, ranking };
}
