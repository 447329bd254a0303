/** A start-up failure that the operator can fix. `message` says what to change. */
export class StartupError extends Error {}
