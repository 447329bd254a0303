import type { MetricValues, RankingEntry } from "@awning/contract";

export interface MetricSums {
  newStores: number;
  submissions: number;
  approvals: number;
  rejections: number;
  approvalHoursSum: number;
}

export const ZERO_METRIC_SUMS: MetricSums = {
  newStores: 0,
  submissions: 0,
  approvals: 0,
  rejections: 0,
  approvalHoursSum: 0,
};

/** Rounds away floating-point error, so that equal averages compare equal in the ranking. */
function roundHours(hours: number): number {
  return Number(hours.toFixed(9));
}

export function calculateMetricValues(sums: MetricSums): MetricValues {
  const { newStores, submissions, approvals, rejections, approvalHoursSum } = sums;
  return {
    newStores,
    submissions,
    approvals,
    rejections,
    approvalRate: approvals + rejections === 0 ? null : approvals / (approvals + rejections),
    averageApprovalHours: approvals === 0 ? null : roundHours(approvalHoursSum / approvals),
  };
}

function compareResults(left: MetricValues, right: MetricValues): number {
  return (
    right.approvals - left.approvals ||
    (left.averageApprovalHours ?? 0) - (right.averageApprovalHours ?? 0)
  );
}

/**
 * Sorts by approvals, then by lower average hours. Equal members share a rank: 1, 2, 2, 4. If no
 * member has an approval, all have the last rank.
 */
export function rankMembers(members: Omit<RankingEntry, "rank">[]): RankingEntry[] {
  const sortedMembers = members.toSorted(
    (left, right) => compareResults(left, right) || left.name.localeCompare(right.name),
  );
  const hasApprovals = members.some(({ approvals }) => approvals > 0);
  return sortedMembers.map((member) => ({
    rank: hasApprovals
      ? sortedMembers.findIndex((other) => compareResults(other, member) === 0) + 1
      : members.length,
    ...member,
  }));
}
