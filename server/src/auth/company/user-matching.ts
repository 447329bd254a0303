import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/tables";
import type { ProviderIdentity } from "./oidc-client";

/** The "C" collation folds ASCII only. Others would equate the Kelvin sign (U+212A) with "k". */
export function buildEmailCondition(email: string | null): RawBuilder<boolean> {
  return sql`lower(email collate "C") = lower(${email} collate "C")`;
}

/**
 * Returns the user who has the identity's subject. Failing that, links the subject to the only
 * active user who has its verified e-mail address and no subject, and returns that user.
 */
export async function findOrLinkUser(
  systemDatabase: Database,
  { subject, getVerifiedEmail }: ProviderIdentity,
): Promise<{ id: string; active: boolean } | undefined> {
  const userQuery = systemDatabase.selectFrom("users").select(["id", "active"]);
  const linkedUserQuery = userQuery.where("auth_subject", "=", subject);
  const linkedUser = await linkedUserQuery.executeTakeFirst();
  if (linkedUser) return linkedUser;

  const email = await getVerifiedEmail();
  if (!email) return undefined;
  const isLinkable = sql<boolean>`${buildEmailCondition(email)} and auth_subject is null`;
  const users = await userQuery.where(isLinkable).execute();
  const [candidate, ...otherCandidates] = users.filter((user) => user.active);
  // A former employee's address may have been reassigned, so it is not linked.
  if (!candidate && users.length > 0) return users[0];
  if (candidate && otherCandidates.length === 0) {
    await systemDatabase
      .updateTable("users")
      .set({ auth_subject: subject, is_subject_linked_by_email: true })
      .where("id", "=", candidate.id)
      .where(isLinkable)
      .execute();
  }
  // A concurrent sign-in may have linked this subject, or another subject to the candidate.
  return linkedUserQuery.executeTakeFirst();
}
