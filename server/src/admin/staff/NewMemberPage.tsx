import type { JSX } from "hono/jsx/jsx-runtime";
import type { FieldOption } from "../components/Fields";
import { Page } from "../components/Page";
import { StaffForm } from "./StaffForm";

export function NewMemberPage({ teamOptions }: { teamOptions: FieldOption[] }): JSX.Element {
  return (
    <Page title="Add person" parent="Staff">
      {teamOptions.length > 0 ? (
        <div class="narrow">
          <StaffForm teamOptions={teamOptions} />
        </div>
      ) : (
        <div class="card stack empty">
          <h2>Add a team first</h2>
          <p class="secondary">Everyone belongs to a team, and there isn't one yet.</p>
          <a class="button primary" href="/admin/teams">
            Go to Teams
          </a>
        </div>
      )}
    </Page>
  );
}
