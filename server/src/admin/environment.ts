import type { Context } from "hono";
import type { Administrator } from "../audit/transaction";
import type { HttpEnvironment } from "../http/environment";

/** The result of an action, shown once on the page that it redirects to. */
export interface Notice {
  message: string;
  credentials?: { username: string; password: string };
}

export interface RejectedForm {
  values: Record<string, unknown>;
  errors: Record<string, string>;
}

export type AdminEnvironment = HttpEnvironment & {
  Variables: {
    /** Set by `requireAdministrator`. */
    administrator: Administrator;
    notice?: Notice;
    rejectedForm?: RejectedForm;
    /** Added to the notice of a change that also reassigned stores. */
    reassignmentMessage?: string;
  };
};

export type AdminContext = Context<AdminEnvironment>;
