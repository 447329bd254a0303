import { once } from "node:events";
import { createServer as createHttpServer, type Server as HttpServer } from "node:http";
import { getRequestListener } from "@hono/node-server";
import type { Logger } from "pino";
import { createApp } from "./app";
import { migrateArticleHtml } from "./articles/migrate-html";
import { runWithConnection } from "./database/connect";
import { migrateDatabase } from "./database/migrate";
import { createDatabase } from "./database/pool";
import { openFileStorage } from "./file-storage/open-file-storage";
import type { Router } from "./http/routing";
import { startJobs } from "./jobs";
import { createLogger } from "./logger";
import { startListener } from "./realtime/listener";
import type { PushSender } from "./realtime/push-sender";
import { createSocketServer, type SocketServer } from "./realtime/socket-server";
import type { Services } from "./services";
import type { Settings } from "./settings";
import { StartupError } from "./startup-error";

/** For requests in progress. It leaves time to close the pools before `main.ts` forces the exit. */
const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;
/** Longer than the 60 s for which reverse proxies usually reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ServerOptions {
  pushSender?: PushSender;
  /** Origins that may make cross-origin requests. None by default. */
  allowedOrigins?: string[];
  logger?: Logger;
}

export interface AwningServer {
  services: Services;
  /** An entry point may add routes until it calls `listen`. */
  app: Router;
  httpServer: HttpServer;
  io: SocketServer["io"];
  /** Binds the port and, unless `runsJobs` is false, starts the scheduled jobs. */
  listen: (options?: { runsJobs?: boolean }) => Promise<void>;
  /** Lets requests in progress finish, then releases the port, the jobs and the database. */
  close: () => Promise<void>;
}

async function bindPort(httpServer: HttpServer, { host, port }: Settings): Promise<void> {
  try {
    await once(httpServer.listen(port, host), "listening");
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === "EADDRINUSE"
        ? `Port ${port} on ${host} is in use. Stop the program that uses it, or set PORT to a free port.`
        : `Cannot listen on ${host}:${port} (${message}). Change HOST or PORT.`,
    );
  }
}

/** Migrates the database and returns a server that is ready to listen. */
export async function createServer(
  settings: Settings,
  { pushSender, allowedOrigins = [], logger = createLogger(settings.logLevel) }: ServerOptions = {},
): Promise<AwningServer> {
  await migrateDatabase(settings.databaseUrl, logger);
  await runWithConnection(settings.databaseUrl, migrateArticleHtml);
  const systemDatabase = createDatabase("system", settings, logger);
  const fileStorage = await openFileStorage(settings, systemDatabase, logger).catch(
    async (error: unknown) => {
      await systemDatabase.destroy();
      throw error;
    },
  );
  const services: Services = {
    settings,
    logger,
    fileStorage,
    pushSender,
    requestDatabase: createDatabase("request", settings, logger),
    systemDatabase,
  };
  const app = createApp(services, allowedOrigins);
  const handleRequest = getRequestListener(app.fetch);
  const httpServer = createHttpServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  const socketServer = createSocketServer(httpServer, services);
  const stopListener = await startListener(services, socketServer);
  let stopJobs: (() => Promise<void>) | undefined;

  return {
    services,
    app,
    httpServer,
    io: socketServer.io,
    listen: async ({ runsJobs = true } = {}) => {
      await bindPort(httpServer, settings);
      if (runsJobs) stopJobs = startJobs(services, socketServer);
      logger.info({ host: settings.host, port: settings.port }, "Server listening");
    },
    close: async () => {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      // A keep-alive connection stays open after its last response unless it is closed here.
      const interval = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_CONNECTION_POLL_INTERVAL_MS,
      );
      // Closing socket.io also closes the HTTP server.
      await Promise.all([socketServer.io.close(), stopJobs?.(), stopListener()]);
      clearTimeout(timeout);
      clearInterval(interval);
      await Promise.all([services.requestDatabase.destroy(), services.systemDatabase.destroy()]);
      logger.info("Server stopped");
    },
  };
}
