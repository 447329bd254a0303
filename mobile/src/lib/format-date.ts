import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** An ISO 8601 time, or milliseconds since the epoch. It is shown in the device's time zone. */
type Timestamp = string | number;

/** Returns "today", "yesterday", "5 Jan" or, in another year than `nowMs`, "5 Jan 2025". */
export function formatDay(timestamp: Timestamp, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timestamp);
  if (dayCount === 0) return "today";
  if (dayCount === 1) return "yesterday";
  return format(timestamp, isSameYear(timestamp, nowMs) ? "d MMM" : "d MMM yyyy");
}

/** Returns "10:24". */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, "HH:mm");
}

/** Returns "today 10:24", "yesterday 17:02" or "5 Jan 14:30". */
export function formatDateTime(timestamp: Timestamp, nowMs: number): string {
  return `${formatDay(timestamp, nowMs)} ${formatTime(timestamp)}`;
}

/** Like `formatDateTime`, but a time of today is only "10:24". */
export function formatShortDateTime(timestamp: Timestamp, nowMs: number): string {
  return differenceInCalendarDays(nowMs, timestamp) === 0
    ? formatTime(timestamp)
    : formatDateTime(timestamp, nowMs);
}

/** Returns "Thursday 7 January". */
export function formatLongDate(timestamp: Timestamp): string {
  return format(timestamp, "EEEE d MMMM");
}

/** Returns "< 1 h", "26 h" or, from 48 hours, whole days: "12 days". */
export function formatHours(hourCount: number): string {
  if (hourCount >= 48) return `${Math.floor(hourCount / 24)} days`;
  return hourCount < 1 ? "< 1 h" : `${hourCount} h`;
}
