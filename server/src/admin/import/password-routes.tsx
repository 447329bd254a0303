import { Hono } from "hono";
import { runAuditedTransaction } from "../../audit/transaction";
import { countPasswords, revokeIssuedPasswords } from "../../import/imported-users";
import { ConfirmationPage } from "../components/ConfirmationPage";
import type { AdminEnvironment } from "../environment";
import { redirectWithNotice, renderPage } from "../responses";
import { createWorkbookResponse, runRequestTask } from "../workbooks/responses";
import { formatPersonCount, getImportPath } from "./formatting";
import { MAX_PASSWORDS_PER_DOWNLOAD } from "./PasswordSection";
import { getRequestedImport } from "./queries";

export const passwordRoutes = new Hono<AdminEnvironment>();

passwordRoutes.post("/passwords", async (context) => {
  const record = await getRequestedImport(context);
  const request = { importId: record.id, maxUserCount: MAX_PASSWORDS_PER_DOWNLOAD };
  const workbook = await runRequestTask(context, "issuePasswords", request);
  return workbook
    ? createWorkbookResponse(workbook, "temporary-passwords")
    : redirectWithNotice(context, getImportPath(record), "The passwords were already downloaded.");
});

passwordRoutes.get("/replace-passwords", async (context) => {
  const record = await getRequestedImport(context);
  const { issuedCount } = await countPasswords(context.get("services").systemDatabase, record.id);
  return renderPage(
    context,
    <ConfirmationPage
      title="Replace the temporary passwords?"
      description={`The downloaded passwords of ${formatPersonCount(issuedCount)} stop working, and they are signed out. You can then download new ones. Anyone who has chosen their own password keeps it.`}
      record={{}}
      submitLabel="Replace passwords"
      cancelPath={getImportPath(record)}
    />,
  );
});

passwordRoutes.post("/replace-passwords", async (context) => {
  const record = await getRequestedImport(context);
  await runAuditedTransaction(
    context.get("services"),
    context.get("administrator"),
    (transactionContext) => revokeIssuedPasswords(transactionContext, record),
  );
  return redirectWithNotice(
    context,
    getImportPath(record),
    "The downloaded passwords no longer work.",
  );
});
