import { runCommand, waitForShutdownSignal } from "./process-lifecycle";
import { createServer } from "./server";
import { loadEnvironment, parseSettings } from "./settings";

await runCommand(async () => {
  const server = await createServer(parseSettings(loadEnvironment()));
  await Promise.all([waitForShutdownSignal(), server.listen()]);
  await server.close();
});
