import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { basename } from "node:path";
import { buffer } from "node:stream/consumers";
import type { DatabaseServices } from "../services";
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from "../spreadsheets/limits";
import { StartupError } from "../startup-error";
import type { ImportKind } from "../database/schema/imports";
import { formatCounts, formatLayoutError, formatNotes, formatRowErrors } from "./command-output";
import { importFile } from "./import-file";
import { countPasswords } from "./imported-users";
import { issuePasswords } from "./issue-passwords";
import { isLayoutComplete } from "./layout";
import { buildResultColumns } from "./result-columns";

const AUDIT_ACTOR = { command: "npm run import" };
const PASSWORD_HINT =
  "Download them in the console, under Import, or run this command again with --passwords FILE.xlsx.";

export interface ImportCommandOptions {
  kind: ImportKind;
  filePath: string;
  sheetName: string | undefined;
  passwordsPath: string | undefined;
  isDryRun: boolean;
  skipsInvalidRows: boolean;
}

/** Reads at most one byte past the limit, which is enough to refuse the file. */
function readImportFile(filePath: string): Promise<Buffer> {
  return buffer(createReadStream(filePath, { end: MAX_FILE_BYTES })).catch((error: unknown) => {
    throw new StartupError(`Cannot read ${filePath}: ${(error as Error).message}`);
  });
}

/** Only its owner can read the file. An existing file may hold earlier passwords, so it is kept. */
async function writePasswordFile(filePath: string, content: Buffer): Promise<void> {
  try {
    await writeFile(filePath, content, { flag: "wx", mode: 0o600, flush: true });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const reason = code === "EEXIST" ? "It exists, and may hold earlier passwords" : message;
    throw new StartupError(`Cannot write --passwords ${filePath}. ${reason}. Choose another file.`);
  }
}

/** Returns false if the passwords were requested and could not be written. */
async function deliverPasswords(
  services: DatabaseServices,
  importId: string,
  passwordsPath: string | undefined,
): Promise<boolean> {
  const { pendingCount } = await countPasswords(services.systemDatabase, importId);
  if (pendingCount === 0) {
    if (passwordsPath)
      console.error(`No one needs a password, so ${passwordsPath} was not written.`);
    return true;
  }
  if (passwordsPath === undefined) {
    console.error(`Staff without a password yet: ${pendingCount}. ${PASSWORD_HINT}`);
    return true;
  }
  try {
    const saveWorkbook = (workbook: Buffer): Promise<void> =>
      writePasswordFile(passwordsPath, workbook);
    await issuePasswords(services, AUDIT_ACTOR, {
      importId,
      maxUserCount: MAX_ROW_COUNT,
      saveWorkbook,
    });
  } catch (error) {
    const { message } = error as Error;
    console.error(
      `${message}\nThe staff were imported, but have no passwords yet. ${PASSWORD_HINT}`,
    );
    return false;
  }
  console.error(
    `Wrote the temporary passwords to ${passwordsPath}. Hand them out, then delete it.`,
  );
  return true;
}

/** Prints row errors and counts to standard output, and notes to standard error. Returns the exit code. */
export async function runImportCommand(
  services: DatabaseServices,
  { kind, filePath, sheetName, passwordsPath, isDryRun, skipsInvalidRows }: ImportCommandOptions,
): Promise<number> {
  const importId = randomUUID();
  const fileName = basename(filePath);
  const result = await importFile(services, AUDIT_ACTOR, {
    importId,
    kind,
    fileName,
    content: await readImportFile(filePath),
    selection: { sheetName },
    isDryRun,
    skipsInvalidRows,
    saveResult: async (transaction, importResult) => {
      if (passwordsPath && (await countPasswords(transaction, importId)).pendingCount > 0) {
        // Fails the import now if the file could not be written after it.
        await writePasswordFile(passwordsPath, Buffer.alloc(0));
        await rm(passwordsPath);
      }
      const columns = await buildResultColumns(importResult);
      await transaction
        .insertInto("imports")
        .values({ ...columns, id: importId, kind, status: "imported", file_name: fileName })
        .execute();
    },
  });
  const { report, isCommitted } = result;
  if (!isLayoutComplete(report.layout)) throw new StartupError(formatLayoutError(report.layout));

  for (const line of formatRowErrors(result)) console.log(line);
  if (!isCommitted && !isDryRun) {
    console.error(
      "Nothing was imported. Correct these rows, or add --skip-invalid to import the others.",
    );
    console.log(formatCounts({ ...report.counts, created: 0, updated: 0 }));
    return 1;
  }
  for (const line of formatNotes(report)) console.error(line);
  if (isDryRun) console.error("Dry run: nothing was written.");
  const isSuccessful = isDryRun
    ? report.counts.invalid === 0 || skipsInvalidRows
    : await deliverPasswords(services, importId, passwordsPath);
  console.log(formatCounts(report.counts));
  return isSuccessful ? 0 : 1;
}
