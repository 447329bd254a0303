import { Cron } from "croner";
import { notifyOverdueApplications } from "./applications/overdue-job";
import { deleteExpiredSignInState } from "./auth/company/sign-in-state";
import { deleteExpiredSessions } from "./auth/sessions";
import { deleteOrphanedFiles } from "./file-storage/orphaned-files";
import { deleteOldTemporaryFiles } from "./file-storage/temporary-files";
import { deleteExpiredImports } from "./import/records";
import type { SocketServer } from "./realtime/socket-server";
import type { Services } from "./services";

interface Job {
  name: string;
  cronPattern: string;
  run: () => Promise<void>;
}

/**
 * Runs each job now and on its schedule. Every job is safe to run in several processes at once.
 * Returns a function that stops the schedules and waits for the batches in progress.
 */
export function startJobs(services: Services, socketServer: SocketServer): () => Promise<void> {
  const stopController = new AbortController();
  const jobs: Job[] = [
    {
      name: "orphaned-files",
      cronPattern: "@daily",
      run: () => deleteOrphanedFiles(services, stopController.signal),
    },
    {
      name: "temporary-files",
      cronPattern: "@hourly",
      run: () => deleteOldTemporaryFiles(services.logger),
    },
    {
      name: "overdue-applications",
      cronPattern: "* * * * *",
      run: () => notifyOverdueApplications(services, stopController.signal),
    },
    {
      name: "expired-company-sign-ins",
      cronPattern: "@hourly",
      run: () => deleteExpiredSignInState(services.systemDatabase),
    },
    {
      name: "expired-imports",
      cronPattern: "@hourly",
      run: () => deleteExpiredImports(services.systemDatabase),
    },
    {
      name: "expired-sessions",
      cronPattern: "@hourly",
      run: () => deleteExpiredSessions(services).then(socketServer.revalidateAllSockets),
    },
  ];
  const latestRunByName = new Map<string, Promise<void>>();
  const schedules = jobs.map(({ name, cronPattern, run }) => {
    const schedule = new Cron(cronPattern, { protect: true }, () => {
      const completion = run().catch((error: unknown) => {
        services.logger.error({ job: name, err: error }, "Job failed");
      });
      latestRunByName.set(name, completion);
      return completion;
    });
    void schedule.trigger();
    return schedule;
  });
  return async () => {
    stopController.abort();
    for (const schedule of schedules) schedule.stop();
    await Promise.all(latestRunByName.values());
  };
}
