import { once } from "node:events";
import { parseArgs } from "node:util";
import { runCommand, waitForShutdownSignal } from "../../server/src/process-lifecycle";
import accounts from "../accounts.json" with { type: "json" };
import { createDevServer } from "./create-dev-server";
import { createDatabaseIfMissing } from "./database";
import { assertExpoPortAvailable, startExpo } from "./expo";
import { getLanAddress } from "./network";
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

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: { lan: { type: "boolean" }, "server-only": { type: "boolean" } },
  });
  const hasApp = !options["server-only"];
  const lanAddress = options.lan ? getLanAddress() : null;
  const settings = loadDevSettings(lanAddress);
  if (hasApp) await assertExpoPortAvailable(settings.appPort);

  await createDatabaseIfMissing(settings.server.databaseUrl);
  const server = await createDevServer(settings.server, settings.appOrigins);
  await seedDatabaseOnce(server.services);
  await server.listen();
  const shutdownSignal = waitForShutdownSignal();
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
