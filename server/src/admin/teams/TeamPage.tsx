import type { JSX } from "hono/jsx/jsx-runtime";
import type { OwnerCandidate } from "../../users/owner-candidates";
import type { Team } from "../../users/team-operations";
import { SelectField, TextField, type FieldOption } from "../components/Fields";
import { FormActions, FormCard } from "../components/Form";
import { Page } from "../components/Page";
import { Pager } from "../components/Pager";
import type { NumberedPage } from "../paging";
import { NewOwnerField } from "../reassignment/NewOwnerField";
import type { FormRecord } from "../record-versions";
import type { StaffMember } from "../staff/queries";
import { StaffTable } from "../staff/StaffTable";

const NO_MEMBERS_TEXT = {
  title: "No members yet",
  advice: "Choose this team when you add or edit a person under Staff.",
};

interface TeamPageProps {
  team: Team;
  leaderOptions: FieldOption[];
  memberPage: NumberedPage<StaffMember>;
  ownerSuggestions: OwnerCandidate[] | null;
}

export function buildTeamRecord(team: Team): FormRecord {
  return {
    name: { label: "Team name", value: team.name },
    leaderId: { label: "Leader", value: team.leaderId, text: team.leaderLabel },
  };
}

export function TeamPage({
  team,
  leaderOptions,
  memberPage,
  ownerSuggestions,
}: TeamPageProps): JSX.Element {
  return (
    <Page title={team.name} parent="Teams">
      <FormCard record={buildTeamRecord(team)}>
        <div class="field-grid">
          <TextField name="name" label="Team name" value={team.name} />
          <SelectField
            name="leaderId"
            label="Leader"
            value={team.leaderId}
            emptyLabel="No leader"
            options={leaderOptions}
            hint="The Team leader role moves to the member you choose."
          />
        </div>
        {ownerSuggestions && <NewOwnerField suggestions={ownerSuggestions} />}
        <FormActions submitLabel="Save changes" cancelPath="/admin/teams" />
      </FormCard>
      <h2>Members</h2>
      <StaffTable rows={memberPage.items} emptyText={NO_MEMBERS_TEXT} />
      <Pager page={memberPage} />
    </Page>
  );
}
