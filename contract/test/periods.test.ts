import fc from "fast-check";
import { expect, it } from "vitest";
import { getPeriodEndDate, getPeriodStartDate, HOUR_MS, METRIC_PERIODS } from "../src";
import { assertProperty } from "./support/properties";

it.each([
  ["day", "2024-02-29", "2024-02-29", "2024-02-29"],
  ["week", "2024-03-10", "2024-03-04", "2024-03-10"],
  ["week", "2024-03-11", "2024-03-11", "2024-03-17"],
  ["week", "2025-01-01", "2024-12-30", "2025-01-05"],
  ["month", "2024-02-10", "2024-02-01", "2024-02-29"],
  ["month", "2100-02-10", "2100-02-01", "2100-02-28"],
  ["month", "2024-12-31", "2024-12-01", "2024-12-31"],
])("bounds the %s of %s by %s and %s", (period, date, startDate, endDate) => {
  expect(getPeriodStartDate(period, date)).toBe(startDate);
  expect(getPeriodEndDate(period, date)).toBe(endDate);
});

it("steps from the 31st to the adjacent months", () => {
  expect(getPeriodStartDate("month", "2024-01-31", 1)).toBe("2024-02-01");
  expect(getPeriodStartDate("month", "2024-01-31", -1)).toBe("2023-12-01");
});

it("partitions the calendar without gaps, and steps reversibly", () => {
  const dateArbitrary = fc
    .date({ min: new Date("1970-01-01"), max: new Date("9990-01-01"), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const periodArbitrary = fc.constantFrom(...METRIC_PERIODS);
  assertProperty(
    fc.property(periodArbitrary, dateArbitrary, fc.nat(60), (period, date, offset) => {
      const startDate = getPeriodStartDate(period, date);
      const endDate = getPeriodEndDate(period, date);
      expect(startDate <= date && date <= endDate).toBe(true);
      const nextStartDate = getPeriodStartDate(period, date, 1);
      expect(Date.parse(nextStartDate) - Date.parse(endDate)).toBe(24 * HOUR_MS);
      const earlierDate = getPeriodStartDate(period, date, -offset);
      expect(getPeriodStartDate(period, earlierDate, offset)).toBe(startDate);
    }),
  );
});
