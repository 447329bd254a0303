import * as z from "zod";
import { createQueryParameterSchema, idSchema } from "./common";

export const METRIC_PERIODS = ["day", "week", "month"] as const;
export type MetricPeriod = (typeof METRIC_PERIODS)[number];

export const metricScopeSchema = z.enum(["own", "team", "company"]);
export type MetricScope = z.infer<typeof metricScopeSchema>;

export const TREND_PERIOD_COUNT = 7;

export const metricsQuerySchema = z.object({
  period: createQueryParameterSchema(z.enum(METRIC_PERIODS).default("day")),
  date: createQueryParameterSchema(
    z.iso
      .date()
      .refine((date) => date >= "1970" && date < "9999", "Expected a year from 1970 to 9998")
      .optional(),
  ),
  scope: createQueryParameterSchema(metricScopeSchema.optional()),
});
export type MetricsQuery = z.infer<typeof metricsQuerySchema>;

const metricValuesSchema = z
  .object({
    newStores: z.int(),
    submissions: z.int(),
    approvals: z.int(),
    rejections: z.int(),
    approvalRate: z.number().nullable(),
    averageApprovalHours: z.number().nullable(),
  })
  .meta({ id: "MetricValues" });
export type MetricValues = z.infer<typeof metricValuesSchema>;

export const metricsSchema = z
  .object({
    scope: metricScopeSchema,
    startDate: z.iso.date(),
    endDate: z.iso.date().meta({ description: "Inclusive." }),
    currentDate: z.iso.date().meta({ description: "Today in the company time zone." }),
    totals: metricValuesSchema,
    trend: z.array(metricValuesSchema.extend({ startDate: z.iso.date() })),
    ranking: z.array(
      metricValuesSchema.extend({
        rank: z
          .int()
          .meta({ description: "If no member has an approval, all share the last rank." }),
        userId: idSchema,
        name: z.string(),
      }),
    ),
  })
  .meta({ id: "Metrics" });
export type Metrics = z.infer<typeof metricsSchema>;
export type RankingEntry = Metrics["ranking"][number];
