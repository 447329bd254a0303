import { formatRoles, LOCKOUT_MINUTES } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { RecordVersionInput } from "../components/Form";
import { Page } from "../components/Page";
import { Section } from "../components/Section";
import { StatusChip } from "../components/StatusChip";
import { NO_MATCHES_TEXT } from "../components/Table";
import { formatStoreCount } from "../formatting";
import type { StoreRow } from "../stores/queries";
import { StoreTable } from "../stores/StoreTable";
import { buildMemberRecord } from "./form-schema";
import type { StaffMember } from "./queries";
import { StaffForm, type StaffFormProps } from "./StaffForm";

const STATUS_DESCRIPTIONS: Record<StaffMember["status"], string> = {
  active: "They can sign in to the app.",
  locked: `Too many wrong passwords locked this account for ${LOCKOUT_MINUTES} minutes.`,
  deactivated: "They can't sign in.",
};

function AccessCard({ member }: { member: StaffMember }): JSX.Element {
  const path = `/admin/staff/${member.id}`;
  return (
    <form class="card stack" method="post">
      <RecordVersionInput record={buildMemberRecord(member)} />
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

interface MemberPageProps extends StaffFormProps {
  member: StaffMember;
  storeCount: number;
  recentStores: StoreRow[];
}

export function MemberPage({
  storeCount,
  recentStores,
  ...formProps
}: MemberPageProps): JSX.Element {
  const { member } = formProps;
  return (
    <Page
      title={member.name}
      subtitle={`${member.teamName} · ${formatRoles(member.roles)}`}
      parent="Staff"
    >
      <div class="stack columns">
        <StaffForm {...formProps} />
        <div class="stack">
          <AccessCard member={member} />
          {storeCount > 0 && (
            <Section title={formatStoreCount(storeCount)}>
              <a class="button" href={`/admin/stores?ownerId=${member.id}`}>
                Show all
              </a>
              <a class="button" href={`/admin/staff/${member.id}/reassign`}>
                Reassign all
              </a>
            </Section>
          )}
        </div>
      </div>
      {storeCount > 0 && (
        <>
          <h2>{storeCount > recentStores.length ? "Recently changed stores" : "Their stores"}</h2>
          <StoreTable rows={recentStores} emptyText={NO_MATCHES_TEXT} />
        </>
      )}
    </Page>
  );
}
