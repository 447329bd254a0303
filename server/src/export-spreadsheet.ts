import { writeFile } from "node:fs/promises";
import { getFieldErrors } from "@awning/contract";
import * as z from "zod";
import { exportWorkbook } from "./export/export-workbook";
import { EXPORT_KINDS, exportRequestSchema, hasDateRange } from "./export/request";
import { runCommand } from "./process-lifecycle";
import {
  parseCommandArguments,
  resolveArgumentPath,
  runWithCommandServices,
  WORKBOOK_PATH_PATTERN,
} from "./spreadsheets/command";
import { StartupError } from "./startup-error";

const USAGE = `Usage: npm run export -- staff|stores|applications|metrics FILE.xlsx [--from DATE --to DATE]
Writes one workbook. The dates, as YYYY-MM-DD, limit applications and metrics.
They are inclusive, in the company's time zone.`;

const positionalsSchema = z.tuple([z.enum(EXPORT_KINDS), z.string().regex(WORKBOOK_PATH_PATTERN)]);

await runCommand(async () => {
  const { values, positionals } = parseCommandArguments(
    { from: { type: "string" }, to: { type: "string" } },
    USAGE,
  );
  const { data: [kind, fileArgument] = [] } = positionalsSchema.safeParse(positionals);
  if (!kind || !fileArgument) throw new StartupError(USAGE);
  const { data: request, error: requestError } = exportRequestSchema.safeParse({ kind, ...values });
  if (requestError) {
    const errors = Object.entries(getFieldErrors(requestError));
    throw new StartupError(errors.map(([name, message]) => `--${name}: ${message}`).join("\n"));
  }
  if (!hasDateRange(kind) && (request.from ?? request.to)) {
    console.error(`--from and --to do not apply to ${kind}: the workbook has all of them.`);
  }
  const filePath = resolveArgumentPath(fileArgument);
  const saveWorkbook = (workbook: Buffer): Promise<void> =>
    writeFile(filePath, workbook).catch((error: unknown) => {
      throw new StartupError(`Cannot write ${filePath}: ${(error as Error).message}`);
    });
  const rowCount = await runWithCommandServices((services) =>
    exportWorkbook(services, { command: "npm run export" }, request, saveWorkbook),
  );
  console.log(`Wrote ${filePath}. Rows: ${rowCount}.`);
});
