interface MetricColumns {
  date: string;
  new_stores: number;
  submissions: number;
  approvals: number;
  rejections: number;
  approval_hours_sum: string;
}

export interface MetricTables {
  daily_metrics: MetricColumns & { user_id: string; team_id: string };
  company_daily_metrics: MetricColumns & { shard_index: number };
}
