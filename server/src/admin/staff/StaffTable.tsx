import { formatRoles } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { StatusChip } from "../components/StatusChip";
import { RowLink, Table, type Column, type EmptyText } from "../components/Table";
import { Avatar } from "./Avatar";
import type { StaffMember } from "./queries";

const COLUMNS: Column<StaffMember>[] = [
  {
    heading: "Name",
    renderCell: (member) => (
      <div class="row">
        <Avatar member={member} />
        <RowLink
          path={`/admin/staff/${member.id}`}
          title={member.name}
          subtitle={`${member.username} · ${member.employeeNo}`}
        />
      </div>
    ),
  },
  { heading: "Team", class: "wide-only", renderCell: (member) => member.teamName },
  { heading: "Roles", class: "wide-only", renderCell: (member) => formatRoles(member.roles) },
  { heading: "Status", class: "end", renderCell: ({ status }) => <StatusChip status={status} /> },
];

export function StaffTable(props: { rows: StaffMember[]; emptyText: EmptyText }): JSX.Element {
  return <Table columns={COLUMNS} {...props} />;
}
