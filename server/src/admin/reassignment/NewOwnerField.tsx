import type { JSX } from "hono/jsx/jsx-runtime";
import { suggestOwners, type OwnerCandidate } from "../../users/owner-candidates";
import { TextField } from "../components/Fields";
import type { AdminContext } from "../environment";

/** Null unless the rejected form would orphan stores, and so has to ask for their new owner. */
export async function suggestOwnersIfRequired(
  context: AdminContext,
  teamId: string,
): Promise<OwnerCandidate[] | null> {
  const form = context.get("rejectedForm");
  if (!form?.errors.newOwner && !form?.values.newOwner) return null;
  return suggestOwners(context.get("services").systemDatabase, teamId);
}

/** A text field, because a company may have too many salespeople for a list. */
export function NewOwnerField({ suggestions }: { suggestions: OwnerCandidate[] }): JSX.Element {
  return (
    <div>
      <TextField
        name="newOwner"
        label="New owner"
        list="owner-suggestions"
        autocapitalize="none"
        hint="The name, username, employee number or e-mail of an active salesperson in any team."
      />
      <datalist id="owner-suggestions">
        {suggestions.map(({ username, name, teamName }) => (
          <option value={username} label={`${name} · ${teamName}`} />
        ))}
      </datalist>
    </div>
  );
}
