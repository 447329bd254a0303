import { writeFile } from "node:fs/promises";
import type { AuditActor } from "../../audit/transaction";
import type { ExportRequest } from "../../export/request";
import type { ImportRun } from "../../import/records";
import type { ImportProgress, ProgressListener } from "../../import/table-import";
import type { DatabaseServices } from "../../services";
import type { BulkSettings } from "../../spreadsheets/bulk-services";

export interface TaskContext {
  services: DatabaseServices;
  auditActor: AuditActor;
  reportProgress: ProgressListener;
}

/** These run in a worker process. Each loads only its own modules, which shortens the start-up. */
export const WORKBOOK_TASKS = {
  executeRun: async (context: TaskContext, run: ImportRun): Promise<void> => {
    const { executeRun } = await import("../../import/execute-run");
    return executeRun(context.services, context.auditActor, run, context.reportProgress);
  },
  issuePasswords: async (
    { services, auditActor }: TaskContext,
    request: { importId: string; maxUserCount: number },
  ): Promise<Buffer | null> => {
    const { issuePasswords } = await import("../../import/issue-passwords");
    return issuePasswords(services, auditActor, request);
  },
  exportWorkbook: async (
    { services, auditActor }: TaskContext,
    { filePath, ...request }: ExportRequest & { filePath: string },
  ): Promise<void> => {
    const { exportWorkbook } = await import("../../export/export-workbook");
    await exportWorkbook(services, auditActor, request, (workbook) =>
      writeFile(filePath, workbook),
    );
  },
};

export type TaskName = keyof typeof WORKBOOK_TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof WORKBOOK_TASKS)[Name]>[1];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof WORKBOOK_TASKS)[Name]>>;

export interface TaskRequest {
  name: TaskName;
  input: unknown;
  settings: BulkSettings;
  auditActor: AuditActor;
}

export type WorkerMessage =
  | { kind: "progress"; progress: ImportProgress }
  | { kind: "result"; result: unknown }
  | { kind: "error"; error: unknown; isSpreadsheetError: boolean };
