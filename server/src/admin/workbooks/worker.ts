import { once } from "node:events";
import { runWithBulkServices } from "../../spreadsheets/bulk-services";
import { SpreadsheetError } from "../../spreadsheets/limits";
import { WORKBOOK_TASKS, type TaskRequest, type WorkerMessage } from "./tasks";

function sendMessage(message: WorkerMessage): Promise<unknown> {
  return new Promise((resolve) => process.send?.(message, resolve));
}

// If the server stops, exiting closes the connection and so rolls the transaction back.
process.on("disconnect", () => process.exit());
if (!process.connected) process.exit();

const [{ name, input, settings, auditActor }] = (await once(process, "message")) as [TaskRequest];
try {
  const result = await runWithBulkServices<unknown>(settings, (services) =>
    WORKBOOK_TASKS[name](
      {
        services,
        auditActor,
        reportProgress: (progress) => void sendMessage({ kind: "progress", progress }),
      },
      input as never,
    ),
  );
  await sendMessage({ kind: "result", result });
} catch (error) {
  await sendMessage({
    kind: "error",
    error,
    isSpreadsheetError: error instanceof SpreadsheetError,
  });
}
process.exit();
