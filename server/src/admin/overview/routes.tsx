import { Hono } from "hono";
import { listOrphanedStoreOwners } from "../../users/orphaned-stores";
import type { AdminEnvironment } from "../environment";
import { renderPage } from "../responses";
import { OverviewPage } from "./OverviewPage";
import { getRecordCounts } from "./queries";

export const overviewRoutes = new Hono<AdminEnvironment>();

overviewRoutes.get("/", async (context) => {
  const { systemDatabase } = context.get("services");
  const counts = await getRecordCounts(systemDatabase);
  const orphanedStoreOwners = await listOrphanedStoreOwners(systemDatabase);
  return renderPage(
    context,
    <OverviewPage counts={counts} orphanedStoreOwners={orphanedStoreOwners} />,
  );
});
