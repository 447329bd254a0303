import { once } from "node:events";
import { parseArgs } from "node:util";
import { runCommand, waitForShutdownSignal } from "../../server/src/process-lifecycle";
import { StartupError } from "../../server/src/startup-error";
import accounts from "../accounts.json" with { type: "json" };
import { createDevServer } from "./create-dev-server";
import { createDatabaseIfMissing } from "./database";
import { assertExpoPortAvailable, startExpo } from "./expo";
import { getLanAddress } from "./network";
import { waitForParentExit } from "./parent-process";
import { seedDatabaseOnce } from "./seed/seed-database";
import { loadDevSettings, type DevSettings } from "./settings";

function printSummary({ server, appOrigins }: DevSettings, hasApp: boolean): void {
  const lines = [
    "\nAwning is running. Press Ctrl-C to stop it.\n",
    ...(hasApp ? [`  App       ${appOrigins[0]}`] : []),
    `  API       ${server.publicUrl}`,
    `  Console   ${server.publicUrl}/admin`,
    "\nTest logins\n",
    ...accounts.map(
      ({ username, password, description }) =>
        `  ${username.padEnd(11)}${password}  ${description}`,
    ),
  ];
  console.log(`${lines.join("\n")}\n`);
}

function parseOptions(): { lan?: boolean; "server-only"?: boolean } {
  try {
    const options = { lan: { type: "boolean" }, "server-only": { type: "boolean" } } as const;
    return parseArgs({ options }).values;
  } catch (error) {
    throw new StartupError(
      `${(error as Error).message}. Usage: [PORT=N] [APP_PORT=N] npm run dev [-- --lan]`,
    );
  }
}

await runCommand(async () => {
  const options = parseOptions();
  const hasApp = !options["server-only"];
  const lanAddress = options.lan ? getLanAddress() : null;
  const settings = loadDevSettings(lanAddress);
  if (hasApp) await assertExpoPortAvailable(settings.appPort, settings.server.port);

  await createDatabaseIfMissing(settings.server.databaseUrl);
  const server = await createDevServer(settings.server, settings.appOrigins);
  // Defers Ctrl-C until after the seed, which is several transactions and is never resumed.
  const shutdownSignal = Promise.race([waitForShutdownSignal(), waitForParentExit()]);
  await seedDatabaseOnce(server.services);
  await server.listen();
  printSummary(settings, hasApp);

  if (hasApp) {
    const expo = startExpo({
      port: settings.appPort,
      apiUrl: settings.server.publicUrl,
      lanAddress,
    });
    void shutdownSignal.then(() => expo.kill());
    await once(expo, "exit");
    process.exitCode = expo.exitCode ?? 0;
  } else {
    await shutdownSignal;
  }
  await server.close();
});
