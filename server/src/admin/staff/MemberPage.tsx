import { formatRoles, LOCKOUT_MINUTES } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { FieldOption } from "../components/Fields";
import { Page } from "../components/Page";
import { StatusChip } from "../components/StatusChip";
import type { StaffMember } from "./queries";
import { StaffForm } from "./StaffForm";

const STATUS_DESCRIPTIONS: Record<StaffMember["status"], string> = {
  active: "They can sign in to the app.",
  locked: `Too many wrong passwords locked this account for ${LOCKOUT_MINUTES} minutes.`,
  deactivated: "They can't sign in. Their leader can still transfer their stores.",
};

function AccessCard({ member }: { member: StaffMember }): JSX.Element {
  const path = `/admin/staff/${member.id}`;
  return (
    <form class="card stack" method="post">
      <div class="row">
        <h2>Access</h2>
        <StatusChip status={member.status} />
      </div>
      <p class="secondary">{STATUS_DESCRIPTIONS[member.status]}</p>
      {member.status === "locked" && (
        <button class="button" formaction={`${path}/unlock`}>
          Unlock
        </button>
      )}
      {member.active ? (
        <>
          <a class="button" href={`${path}/reset-password`}>
            Reset password
          </a>
          <a class="button destructive" href={`${path}/deactivate`}>
            Deactivate
          </a>
        </>
      ) : (
        <button class="button" formaction={`${path}/reactivate`}>
          Reactivate
        </button>
      )}
    </form>
  );
}

export function MemberPage(props: {
  member: StaffMember;
  teamOptions: FieldOption[];
}): JSX.Element {
  const { member } = props;
  return (
    <Page
      title={member.name}
      subtitle={`${member.teamName} · ${formatRoles(member.roles)}`}
      parent="Staff"
    >
      <div class="stack columns">
        <StaffForm {...props} />
        <AccessCard member={member} />
      </div>
    </Page>
  );
}
