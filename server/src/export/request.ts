import { metricsQuerySchema } from "@awning/contract";
import * as z from "zod";
import { IMPORT_LABELS } from "../import/columns";

export const EXPORT_KINDS = ["staff", "stores", "applications", "metrics"] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_LABELS: Record<ExportKind, string> = {
  ...IMPORT_LABELS,
  applications: "Applications",
  metrics: "Figures",
};

const dateSchema = z
  .string()
  .refine(
    (text) => metricsQuerySchema.shape.date.safeParse(text).success,
    "Enter a date such as 2026-12-31.",
  )
  .transform((text) => text || undefined)
  .optional();

/** `from` and `to` are inclusive dates in the company's time zone. An absent one sets no bound. */
export const exportRequestSchema = z
  .object({
    kind: z.enum(EXPORT_KINDS, "Choose what to export."),
    from: dateSchema,
    to: dateSchema,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "The last day can't be before the first day.",
  });
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export function hasDateRange(kind: ExportKind): boolean {
  return kind === "applications" || kind === "metrics";
}
