import { tmpdir } from "node:os";
import { healthSchema } from "@awning/contract";
import { sql } from "kysely";
import { createUnavailableError } from "../api-error";
import { buildConnectionAssertion } from "../database/pool";
import { probeDirectory } from "../file-storage/file-system";
import type { Services } from "../services";
import { createRouter, definePublicRoute, describeJsonResponse } from "./routing";

async function checkDatabase({ requestDatabase, settings }: Services): Promise<void> {
  // A read-only database refuses the locking clause, even though it matches no row.
  await sql`select ${buildConnectionAssertion("request", settings)},
    (select id from stores where false for no key update)`.execute(requestDatabase);
}

async function checkDirectory(settingName: string, directory: string): Promise<void> {
  await probeDirectory(directory).catch((cause: unknown) => {
    throw createUnavailableError(`${settingName} is not writable`, cause);
  });
}

export const healthRoutes = createRouter();

healthRoutes.openapi(
  definePublicRoute({
    method: "get",
    path: "/health",
    summary: "Check the server, its database and its file storage",
    responses: { 200: describeJsonResponse(healthSchema, "Records and files can be written") },
  }),
  async (context) => {
    const services = context.get("services");
    await checkDatabase(services);
    await checkDirectory("UPLOAD_DIRECTORY", services.fileStorage.stateDirectory);
    await checkDirectory("TMPDIR", tmpdir());
    return context.json({ status: "ok" as const }, 200);
  },
);
