import { Hono } from "hono";
import { Page } from "../components/Page";
import type { AdminEnvironment } from "../environment";
import { getIdParameter, parseInput } from "../requests";
import { renderPage } from "../responses";
import { AuditEntryItem } from "./AuditEntryItem";
import { AuditListPage } from "./AuditListPage";
import { auditFilterSchema, getAuditEntry, listAuditEntries } from "./queries";

export const auditRoutes = new Hono<AdminEnvironment>();

auditRoutes.get("/", async (context) => {
  const filter = await parseInput(auditFilterSchema, context.req.query());
  const page = await listAuditEntries(context.get("services").systemDatabase, filter);
  return renderPage(context, <AuditListPage page={page} filter={filter} />);
});

auditRoutes.get("/:id", async (context) => {
  const entry = await getAuditEntry(
    context.get("services").systemDatabase,
    getIdParameter(context),
  );
  return renderPage(
    context,
    <Page title="Audit entry" parent="Audit">
      <div class="card">
        <AuditEntryItem entry={entry} />
      </div>
    </Page>,
  );
});
