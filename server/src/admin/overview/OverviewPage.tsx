import type { JSX } from "hono/jsx/jsx-runtime";
import type { OrphanedStoreOwner } from "../../users/orphaned-stores";
import { getSectionPath, Page, type SectionName } from "../components/Page";
import { Section } from "../components/Section";
import { StatusChip } from "../components/StatusChip";
import type { RecordCounts } from "./queries";

interface SetupStep {
  countName: keyof RecordCounts;
  title: string;
  description: string;
  path: string;
}

const SETUP_STEPS: SetupStep[] = [
  {
    countName: "teams",
    title: "Add a team",
    description: "Everyone belongs to a team, approvers too.",
    path: "/admin/teams",
  },
  {
    countName: "salespeople",
    title: "Add your sales staff",
    description: "Each person gets a password for the app. Make one of them the team's leader.",
    path: "/admin/staff/new",
  },
  {
    countName: "approvers",
    title: "Add an approver",
    description: "Applications wait until an approver decides them.",
    path: "/admin/staff/new",
  },
  {
    countName: "categories",
    title: "Add store categories",
    description: "A store can't be saved without a category.",
    path: "/admin/categories",
  },
  {
    countName: "districts",
    title: "Add districts",
    description: "A store can't be saved without a district.",
    path: "/admin/districts",
  },
];

const COUNTED_SECTIONS: [SectionName, keyof RecordCounts][] = [
  ["Staff", "staff"],
  ["Teams", "teams"],
  ["Stores", "stores"],
  ["Categories", "categories"],
  ["Districts", "districts"],
  ["Articles", "articles"],
];

function SetupChecklist({ counts }: { counts: RecordCounts }): JSX.Element {
  const nextStep = SETUP_STEPS.find((step) => counts[step.countName] === 0);
  return (
    <section class="card stack">
      <div>
        <h2>{nextStep ? "Set up Awning" : "Awning is ready"}</h2>
        <p class="secondary">
          {nextStep
            ? "Finish these steps, and your staff can register and submit stores."
            : "Your staff can sign in to the app, register stores and submit them."}{" "}
          You can also <a href={getSectionPath("Import")}>import staff and stores</a> from a
          spreadsheet.
        </p>
      </div>
      <ol class="checklist">
        {SETUP_STEPS.map((step, index) => (
          <li class="row">
            <span class="avatar" aria-hidden="true">
              {index + 1}
            </span>
            <div>
              <strong>{step.title}</strong>
              <small>{step.description}</small>
            </div>
            {counts[step.countName] > 0 ? (
              <StatusChip status="done" />
            ) : (
              <a
                class={step === nextStep ? "button primary" : "button"}
                href={step.path}
                aria-label={step.title}
              >
                Add
              </a>
            )}
          </li>
        ))}
      </ol>
    </section>
  );
}

function OrphanedStoreSection({ owners }: { owners: OrphanedStoreOwner[] }): JSX.Element | null {
  if (owners.length === 0) return null;
  return (
    <Section title="Stores that need a new owner">
      <p class="secondary">
        These people can't work on their stores, and their team has no leader to transfer them.
      </p>
      {owners.map(({ id, name }) => (
        <div class="row spread">
          <strong>{name}</strong>
          <a
            class="button"
            href={`/admin/staff/${id}/reassign`}
            aria-label={`Reassign the stores of ${name}`}
          >
            Reassign
          </a>
        </div>
      ))}
    </Section>
  );
}

interface OverviewPageProps {
  counts: RecordCounts;
  orphanedStoreOwners: OrphanedStoreOwner[];
}

export function OverviewPage({ counts, orphanedStoreOwners }: OverviewPageProps): JSX.Element {
  return (
    <Page title="Overview">
      {counts.staff > 0 && (
        <div class="card summary">
          {COUNTED_SECTIONS.map(([name, countName]) => (
            <a href={getSectionPath(name)}>
              {name} <strong>{counts[countName].toLocaleString("en")}</strong>
            </a>
          ))}
        </div>
      )}
      <OrphanedStoreSection owners={orphanedStoreOwners} />
      <SetupChecklist counts={counts} />
    </Page>
  );
}
