import { createValidationError } from "../../api-error";
import { SpreadsheetError } from "../../spreadsheets/limits";
import type { AdminContext } from "../environment";
import { runWorkbookTask } from "./run-task";
import type { TaskInput, TaskName, TaskResult } from "./tasks";

/** Runs a task for as long as the request is open. A `SpreadsheetError` becomes the form's error. */
export function runRequestTask<Name extends TaskName>(
  context: AdminContext,
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskResult<Name>> {
  const { signal } = context.req.raw;
  return runWorkbookTask(context.var, name, input, { signal }).catch((error: unknown) => {
    throw error instanceof SpreadsheetError
      ? createValidationError({ action: error.message })
      : error;
  });
}

/** `baseName` must consist of ASCII letters, digits and dashes. */
export function createWorkbookResponse(
  workbook: Buffer | ReadableStream,
  baseName: string,
): Response {
  return new Response(workbook, {
    headers: {
      "Content-Type": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
      "Content-Disposition": `attachment; filename="awning-${baseName}.xlsx"`,
    },
  });
}
