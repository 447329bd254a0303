import { Session } from "../../src/database/session";
import { hashToken } from "../../src/database/tokens";
import { queryRows } from "./records";

/** Runs `text` as the request role, with the identity of the user's session. */
export function queryAsUser(server, { token }, text: string, ...parameters: unknown[]) {
  const session = new Session(server.services, hashToken(token));
  return session.runTransaction(({ transaction }) => queryRows(transaction, text, ...parameters));
}
