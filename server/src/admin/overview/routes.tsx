import { Hono } from "hono";
import type { AdminEnvironment } from "../environment";
import { renderPage } from "../responses";
import { OverviewPage } from "./OverviewPage";
import { getRecordCounts } from "./queries";

export const overviewRoutes = new Hono<AdminEnvironment>();

overviewRoutes.get("/", async (context) => {
  const counts = await getRecordCounts(context.get("services").systemDatabase);
  return renderPage(context, <OverviewPage counts={counts} />);
});
