import type { JSX } from "hono/jsx/jsx-runtime";
import { AddNameForm } from "../components/AddNameForm";
import { Page } from "../components/Page";
import { StatusChip } from "../components/StatusChip";
import { RowLink, Table, type Column } from "../components/Table";
import type { TeamSummary } from "./queries";

const NO_TEAMS_TEXT = {
  title: "No teams yet",
  advice: "Add the first one above, then add its people under Staff.",
};

const COLUMNS: Column<TeamSummary>[] = [
  {
    heading: "Team",
    renderCell: (team) => <RowLink path={`/admin/teams/${team.id}`} title={team.name} />,
  },
  {
    heading: "Leader",
    renderCell: (team) => (
      <>
        {team.leaderName ?? <span class="secondary">No leader</span>}{" "}
        {team.isLeaderActive === false && <StatusChip status="deactivated" />}
      </>
    ),
  },
  { heading: "Members", class: "end", renderCell: (team) => team.activeMemberCount },
];

export function TeamListPage({ teams }: { teams: TeamSummary[] }): JSX.Element {
  return (
    <Page title="Teams" subtitle="A team's leader sees and transfers the stores of its members.">
      <AddNameForm noun="team" />
      <Table rows={teams} columns={COLUMNS} emptyText={NO_TEAMS_TEXT} />
    </Page>
  );
}
