import { usernameSchema } from "@awning/contract";
import * as z from "zod";
import { upsertAdministrator } from "./admin/administrators";
import { migrateDatabase } from "./database/migrate";
import { createDatabase } from "./database/pool";
import { createLogger } from "./logger";
import { runCommand } from "./process-lifecycle";
import { databaseEnvironmentSchema, loadEnvironment, parseEnvironment } from "./settings";
import { StartupError } from "./startup-error";

const AUDIT_ACTOR = { command: "npm run admin:create" };

// A leading dash is refused so that an option such as --help creates no account.
const argumentsSchema = z.tuple([usernameSchema.regex(/^[^-]/)]);

await runCommand(async () => {
  const [username] = argumentsSchema.safeParse(process.argv.slice(2)).data ?? [];
  if (!username) {
    throw new StartupError(
      "Usage: npm run admin:create -- USERNAME\nCreates an administrator, or resets their password. USERNAME has 1 to 100 characters.",
    );
  }
  const databaseUrl = parseEnvironment(databaseEnvironmentSchema, loadEnvironment()).DATABASE_URL;
  const logger = createLogger("warn");
  await migrateDatabase(databaseUrl, logger);
  const database = createDatabase("system", { databaseUrl, companyTimeZone: "UTC" }, logger);
  const { password, isCreated } = await upsertAdministrator(
    database,
    AUDIT_ACTOR,
    username,
  ).finally(() => database.destroy());
  console.log(
    [
      isCreated ? "Created an administrator." : "Reset the password and ended every session.",
      `Username: ${username}`,
      `Password: ${password}`,
      "Save it now: it is not shown again. Sign in at /admin on the server.",
    ].join("\n"),
  );
});
