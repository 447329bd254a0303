import { runCommand, waitForShutdownSignal } from "./process-lifecycle";
import { createServer } from "./server";
import { loadEnvironment, parseSettings } from "./settings";

/** Container runtimes send SIGKILL 10 s after SIGTERM. */
const EXIT_TIMEOUT_MS = 9_500;

await runCommand(async () => {
  const server = await createServer(parseSettings(loadEnvironment()));
  await Promise.all([waitForShutdownSignal(), server.listen()]);
  setTimeout(() => {
    server.services.logger.error({ timeoutMs: EXIT_TIMEOUT_MS }, "Shutdown timed out");
    process.exit(1);
  }, EXIT_TIMEOUT_MS).unref();
  await server.close();
});
