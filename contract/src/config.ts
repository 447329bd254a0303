import * as z from "zod";

export const configSchema = z
  .object({
    timeZone: z.string(),
    categories: z.array(z.string()),
    districts: z.array(z.string()),
  })
  .meta({ id: "Config" });
export type Config = z.infer<typeof configSchema>;

export const healthSchema = z.object({ status: z.literal("ok") });
