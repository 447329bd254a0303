import type { MetricPeriod } from "./metrics";

// Calendar dates are YYYY-MM-DD strings. Arithmetic uses UTC, so no time zone can shift a date.

function formatIsoDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

function addDays(isoDate: string, dayCount: number): string {
  const date = new Date(isoDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return formatIsoDate(date);
}

/** Returns the first day of the period that is `offset` periods after the one containing `isoDate`. */
export function getPeriodStartDate(period: MetricPeriod, isoDate: string, offset = 0): string {
  const date = new Date(isoDate);
  switch (period) {
    case "day":
      return addDays(isoDate, offset);
    case "week": {
      const daysSinceMonday = (date.getUTCDay() + 6) % 7;
      return addDays(isoDate, offset * 7 - daysSinceMonday);
    }
    case "month":
      return formatIsoDate(new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + offset)));
  }
}

/** Returns the last day of the period containing `isoDate`. */
export function getPeriodEndDate(period: MetricPeriod, isoDate: string): string {
  return addDays(getPeriodStartDate(period, isoDate, 1), -1);
}
