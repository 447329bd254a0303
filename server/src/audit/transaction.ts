import { runSystemTransaction, type TransactionContext } from "../database/transaction";
import type { DatabaseServices, Services } from "../services";

export interface Administrator {
  id: string;
  username: string;
}

/** `command` is the name that the audit page shows, such as "npm run import". */
export type AuditActor = Administrator | { command: string };

export interface AuditedContext<
  Available extends DatabaseServices = DatabaseServices,
  Actor extends AuditActor = AuditActor,
> extends TransactionContext<Available> {
  auditActor: Actor;
}

/** The context of an operation that only the console offers. */
export type AdministratorContext = AuditedContext<Services, Administrator>;

/** Runs `operation` without row-level security, on behalf of `auditActor`. */
export function runAuditedTransaction<
  Result,
  Available extends DatabaseServices,
  Actor extends AuditActor,
>(
  services: Available,
  auditActor: Actor,
  operation: (context: AuditedContext<Available, Actor>) => Promise<Result>,
): Promise<Result> {
  return runSystemTransaction(services, (context) => operation({ ...context, auditActor }));
}
