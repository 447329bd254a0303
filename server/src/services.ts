import type { Logger } from "pino";
import type { Database } from "./database/tables";
import type { FileStorage } from "./file-storage/file-storage";
import type { PushSender } from "./realtime/push-sender";
import type { Settings } from "./settings";

/** The process-wide dependencies of operations. */
export interface Services {
  settings: Settings;
  logger: Logger;
  /** Connects as `awning_app`, under row-level security. Use it through a `Session`. */
  requestDatabase: Database;
  /** Connects as the tables' owner. For sign-in, sessions, jobs and the console only. */
  systemDatabase: Database;
  fileStorage: FileStorage;
  pushSender: PushSender | undefined;
}

/** The services of a command, which has no upload directory. */
export interface DatabaseServices extends Pick<Services, "logger" | "systemDatabase"> {
  settings: Pick<Settings, "companyTimeZone">;
  pushSender?: PushSender;
}
