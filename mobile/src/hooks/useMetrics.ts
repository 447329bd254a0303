import {
  getAllowedMetricScopes,
  getDefaultMetricScope,
  getPeriodEndDate,
  getPeriodStartDate,
  type MetricPeriod,
  type Metrics,
  type MetricScope,
} from "@awning/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { getMetricsQueryOptions } from "../api/metrics";
import { useApiClient } from "./useApiClient";
import { useProfile } from "./useProfile";

export interface MetricSelection {
  period: MetricPeriod;
  scope: MetricScope;
  allowedScopes: MetricScope[];
  /** The first day of the displayed period. Undefined until the server has reported its date. */
  startDate: string | undefined;
  isCurrentPeriod: boolean;
  selectPeriod: (period: MetricPeriod) => void;
  selectScope: (scope: MetricScope) => void;
  stepPeriod: (offset: -1 | 1) => void;
  selectCurrentPeriod: () => void;
}

/** Dates come from the server's responses: the phone's clock and time zone are never read. */
export function useMetrics(): { query: UseQueryResult<Metrics>; selection: MetricSelection } {
  const profile = useProfile();
  const [period, selectPeriod] = useState<MetricPeriod>("day");
  const [selectedScope, selectScope] = useState<MetricScope>();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [currentDate, setCurrentDate] = useState<string>();

  /** Undefined unless the period of `date` has ended. The server then selects the current one. */
  function getPastStartDate(date: string | undefined): string | undefined {
    if (!date || !currentDate || getPeriodEndDate(period, date) >= currentDate) return undefined;
    return getPeriodStartDate(period, date);
  }

  const allowedScopes = getAllowedMetricScopes(profile);
  const scope =
    allowedScopes.find((allowedScope) => allowedScope === selectedScope) ??
    getDefaultMetricScope(profile);
  const date = getPastStartDate(selectedDate);
  const query = useQuery(getMetricsQueryOptions(useApiClient(), { period, scope, date }));
  const { data, refetch } = query;
  // A cached response has the `currentDate` of its download, so only a later one is adopted.
  if (data && data.currentDate > (currentDate ?? "")) setCurrentDate(data.currentDate);

  // The tab stays mounted, and no event announces midnight or a teammate's result.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  // The response comes first: a cached "current" period may have ended since.
  const startDate =
    data?.startDate ?? date ?? (currentDate && getPeriodStartDate(period, currentDate));
  return {
    query,
    selection: {
      period,
      scope,
      allowedScopes,
      startDate,
      isCurrentPeriod: date === undefined,
      selectPeriod,
      selectScope,
      stepPeriod: (offset) =>
        setSelectedDate(
          getPastStartDate(startDate && getPeriodStartDate(period, startDate, offset)),
        ),
      selectCurrentPeriod: () => setSelectedDate(undefined),
    },
  };
}
