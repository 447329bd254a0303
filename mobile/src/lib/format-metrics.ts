import { getPeriodEndDate, type MetricPeriod } from "@awning/contract";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Stands for a quotient whose divisor is 0, or the rank of a member without approvals. */
export const NO_VALUE = "—";

/** `parseISO` reads a date as local midnight, so that no time zone moves it to another day. */
function formatIsoDate(isoDate: string, pattern: string): string {
  return format(parseISO(isoDate), pattern);
}

/** Returns "Thu 7 Jan 2027", "4 Jan – 10 Jan 2027" or "January 2027". */
export function formatPeriod(period: MetricPeriod, startDate: string): string {
  if (period === "day") return formatIsoDate(startDate, "EEE d MMM yyyy");
  if (period === "month") return formatIsoDate(startDate, "MMMM yyyy");
  const endDate = getPeriodEndDate(period, startDate);
  const startPattern = startDate.slice(0, 4) === endDate.slice(0, 4) ? "d MMM" : "d MMM yyyy";
  return `${formatIsoDate(startDate, startPattern)} – ${formatIsoDate(endDate, "d MMM yyyy")}`;
}

/** Returns "7 Jan", "Week of 4 Jan" or "Jan 2027". */
export function formatShortPeriod(period: MetricPeriod, startDate: string): string {
  const patterns = { day: "d MMM", week: "'Week of' d MMM", month: "MMM yyyy" };
  return formatIsoDate(startDate, patterns[period]);
}

/** Returns "75%" or "66.7%" for a `rate` from 0 to 1. */
export function formatRate(rate: number | null): string {
  return rate === null ? NO_VALUE : `${Number((rate * 100).toFixed(1))}%`;
}

/** Returns "12 h", "3.5 h" or "< 0.1 h". */
export function formatAverageHours(hours: number | null): string {
  if (hours === null) return NO_VALUE;
  return hours < 0.1 ? "< 0.1 h" : `${Number(hours.toFixed(1))} h`;
}
