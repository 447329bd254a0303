import type { JSX } from "hono/jsx/jsx-runtime";
import type { Team } from "../../users/team-operations";
import { SelectField, TextField } from "../components/Fields";
import { FormActions, FormCard } from "../components/Form";
import { Page } from "../components/Page";
import type { StaffMember } from "../staff/queries";
import { StaffTable } from "../staff/StaffTable";

const NO_MEMBERS_TEXT = {
  title: "No members yet",
  advice: "Choose this team when you add or edit a person under Staff.",
};

export function TeamPage({ team, members }: { team: Team; members: StaffMember[] }): JSX.Element {
  const leaderOptions = members
    .filter((member) => member.active || member.id === team.leaderId)
    .map(({ id, name, employeeNo, active }) => ({
      value: id,
      label: `${name} (${active ? employeeNo : "deactivated"})`,
    }));
  return (
    <Page title={team.name} parent="Teams">
      <FormCard>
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
        <FormActions submitLabel="Save changes" cancelPath="/admin/teams" />
      </FormCard>
      <h2>Members</h2>
      <StaffTable rows={members} emptyText={NO_MEMBERS_TEXT} />
    </Page>
  );
}
