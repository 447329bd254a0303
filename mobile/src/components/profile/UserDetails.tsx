import type { User } from "@awning/contract";
import type { ReactElement } from "react";
import { openDialer, openMailApp } from "../../hooks/external-links";
import { formatPhone } from "../../lib/format-text";
import { DetailRow } from "../ui/DetailRow";
import { RowGroup } from "../ui/RowGroup";

const EMPTY_VALUE_TEXT = "Not provided";

interface UserDetailsProps {
  user: User;
  /** Makes the phone number open the dialer, and the e-mail address the mail app. */
  hasContactLinks?: boolean;
}

export function UserDetails({ user, hasContactLinks = false }: UserDetailsProps): ReactElement {
  const { employeeNo, teamName, phone, email } = user;
  return (
    <RowGroup>
      <DetailRow icon="hash" label="Employee no." value={employeeNo} />
      <DetailRow icon="users" label="Team" value={teamName} />
      <DetailRow
        icon="phone"
        label="Phone"
        value={formatPhone(phone) || EMPTY_VALUE_TEXT}
        onPress={hasContactLinks && phone ? () => openDialer(phone) : undefined}
      />
      <DetailRow
        icon="mail"
        label="E-mail"
        value={email || EMPTY_VALUE_TEXT}
        onPress={hasContactLinks && email ? () => openMailApp(email) : undefined}
      />
    </RowGroup>
  );
}
