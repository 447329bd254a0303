/** A failure that a correct app meets too, such as a lost connection. It is never reported. */
export class ExpectedError extends Error {}

/** The operation's signal aborted, as it does at sign-out. */
export class AbortError extends ExpectedError {
  override name = "AbortError";
}

/** Its message holds no user's text and no secret, so a report includes all of it. */
export class DiagnosticError extends Error {}
