import type { ReactElement } from "react";
import { useProfile } from "../../hooks/useProfile";
import { useTeamMembers } from "../../hooks/team-stores/useTeamMembers";
import { SelectField, type SelectFieldProps } from "../ui/SelectField";
import { createMemberOptions } from "./member-options";

const ALL_MEMBERS_OPTION = { value: "", label: "All" };

/** `value` is a member's id, or the empty string for the whole team. */
export function MemberSelector(
  fieldProps: Pick<SelectFieldProps, "value" | "onChange">,
): ReactElement {
  const { data: members, isError } = useTeamMembers();
  const userId = useProfile().id;
  return (
    <SelectField
      variant="filter"
      label="Member"
      options={[ALL_MEMBERS_OPTION, ...createMemberOptions(members ?? [], userId)]}
      hint={isError && !members ? "Couldn't load your team's members." : null}
      {...fieldProps}
    />
  );
}
