import { ROLE_LABELS, ROLES, type Role } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { OwnerCandidate } from "../../users/owner-candidates";
import {
  Checkbox,
  CheckboxGroup,
  FileField,
  SelectField,
  TextField,
  type FieldOption,
} from "../components/Fields";
import { FormActions, FormCard } from "../components/Form";
import { NewOwnerField } from "../reassignment/NewOwnerField";
import { Avatar } from "./Avatar";
import { AVATAR_RULE, buildMemberRecord } from "./form-schema";
import type { StaffMember } from "./queries";

export interface StaffFormProps {
  /** Absent for a new person. */
  member?: StaffMember;
  teamOptions: FieldOption[];
  ownerSuggestions?: OwnerCandidate[] | null;
}

const ROLE_HINTS: Record<Role, string> = {
  sales: "Registers stores and submits applications.",
  leader: "Also sees and transfers the team's stores. One per team.",
  approver: "Decides applications from every team.",
};

function getTeamHint(member: StaffMember): string {
  return member.roles.includes("leader")
    ? "If you change the team, their stores move with them and they stop being a leader."
    : "If you change the team, their stores move with them.";
}

export function StaffForm({ member, teamOptions, ownerSuggestions }: StaffFormProps): JSX.Element {
  const roles = member?.roles ?? ["sales"];
  return (
    <FormCard hasFile record={member && buildMemberRecord(member)}>
      <h2>Profile</h2>
      <div class="field-grid">
        <TextField name="name" label="Full name" value={member?.name} />
        <TextField name="employeeNo" label="Employee number" value={member?.employeeNo} />
        <TextField name="phone" label="Phone" type="tel" value={member?.phone} />
        <TextField
          name="email"
          label="E-mail"
          inputmode="email"
          autocapitalize="none"
          value={member?.email}
          hint={member && "Changing it signs them out."}
        />
      </div>
      <FileField
        name="avatar"
        label="Photo (optional)"
        hint="JPEG, PNG or WebP, up to 10 MB."
        rule={AVATAR_RULE}
      />
      {member?.avatarFileId && (
        <div class="row">
          <Avatar member={member} />
          <Checkbox name="removeAvatar" value="true" label="Remove the current photo" />
        </div>
      )}

      <h2>Team and roles</h2>
      <SelectField
        name="teamId"
        label="Team"
        value={member?.teamId}
        emptyLabel="Choose a team"
        options={teamOptions}
        hint={member && getTeamHint(member)}
      />
      <CheckboxGroup name="roles" label="Roles">
        {ROLES.map((role) => (
          <Checkbox
            name="roles"
            value={role}
            isChecked={roles.includes(role)}
            label={ROLE_LABELS[role]}
            hint={ROLE_HINTS[role]}
          />
        ))}
      </CheckboxGroup>
      {ownerSuggestions && <NewOwnerField suggestions={ownerSuggestions} />}

      <h2>Sign-in</h2>
      <div class="field-grid">
        <TextField
          name="username"
          label="Username"
          autocapitalize="none"
          value={member?.username}
          hint={member ? undefined : "Their password is generated when you add them."}
        />
        <TextField
          name="authSubject"
          label="Company sign-in subject (optional)"
          autocapitalize="none"
          value={member?.authSubject}
          hint="Leave it empty to link by e-mail at their first company sign-in."
        />
      </div>
      <FormActions submitLabel={member ? "Save changes" : "Add person"} cancelPath="/admin/staff" />
    </FormCard>
  );
}
