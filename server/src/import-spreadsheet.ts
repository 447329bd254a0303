import * as z from "zod";
import { IMPORT_KINDS } from "./database/schema/imports";
import { runImportCommand } from "./import/command";
import { runCommand } from "./process-lifecycle";
import {
  parseCommandArguments,
  resolveArgumentPath,
  runWithCommandServices,
  WORKBOOK_PATH_PATTERN,
} from "./spreadsheets/command";
import { StartupError } from "./startup-error";

const USAGE = `Usage: npm run import -- staff|stores FILE [--dry-run] [--skip-invalid] [--passwords FILE.xlsx] [--sheet NAME]
Imports an .xlsx or CSV file in one transaction.
  --dry-run       Check the file and write nothing.
  --skip-invalid  Import the valid rows even if others are invalid.
  --passwords     Write the temporary passwords of new staff to this new file.
  --sheet         Read this sheet of the workbook.`;

const positionalsSchema = z.tuple([z.enum(IMPORT_KINDS), z.string()]);

await runCommand(async () => {
  const { values, positionals } = parseCommandArguments(
    {
      "dry-run": { type: "boolean", default: false },
      "skip-invalid": { type: "boolean", default: false },
      passwords: { type: "string" },
      sheet: { type: "string" },
    },
    USAGE,
  );
  const { data: [kind, filePath] = [] } = positionalsSchema.safeParse(positionals);
  if (!kind || !filePath) throw new StartupError(USAGE);
  if (values.passwords !== undefined && !WORKBOOK_PATH_PATTERN.test(values.passwords)) {
    throw new StartupError("--passwords: The file's name must end in .xlsx.");
  }
  process.exitCode = await runWithCommandServices((services) =>
    runImportCommand(services, {
      kind,
      filePath: resolveArgumentPath(filePath),
      sheetName: values.sheet,
      passwordsPath:
        values.passwords === undefined ? undefined : resolveArgumentPath(values.passwords),
      isDryRun: values["dry-run"],
      skipsInvalidRows: values["skip-invalid"],
    }),
  );
});
