import { sql } from "kysely";
import type { Database } from "../../database/tables";
import type { ProviderIdentity } from "./oidc-client";

/**
 * Returns the user who has the identity's subject. Failing that, returns the only user who has its
 * verified e-mail address and no subject, and links the subject to them if they are active.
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
  const [candidate, ...otherCandidates] = await userQuery
    // The "C" collation folds ASCII only. Others would equate the Kelvin sign (U+212A) with "k".
    .where(sql<boolean>`lower(email collate "C") = lower(${email} collate "C")`)
    .where("auth_subject", "is", null)
    .execute();
  if (candidate && otherCandidates.length === 0) {
    // A former employee's address may have been reassigned, so it is not linked.
    if (!candidate.active) return candidate;
    await systemDatabase
      .updateTable("users")
      .set({ auth_subject: subject })
      .where("id", "=", candidate.id)
      .where("auth_subject", "is", null)
      .execute();
  }
  // A concurrent sign-in may have linked this subject, or another subject to the candidate.
  return linkedUserQuery.executeTakeFirst();
}
