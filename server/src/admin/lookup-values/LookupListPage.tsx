import type { JSX } from "hono/jsx/jsx-runtime";
import type { LookupKind } from "../../database/schema/stores";
import type { LookupValue } from "../../stores/lookup-operations";
import { AddNameForm } from "../components/AddNameForm";
import { getSectionPath, Page, type SectionName } from "../components/Page";
import { StatusChip } from "../components/StatusChip";
import { Table, type Column } from "../components/Table";

interface LookupListPageProps {
  kind: LookupKind;
  section: SectionName;
  values: LookupValue[];
}

function RetirementForm({ path, value }: { path: string; value: LookupValue }): JSX.Element {
  const label = value.isRetired ? "Restore" : "Retire";
  return (
    <form method="post" action={`${path}/${value.isRetired ? "restore" : "retire"}`}>
      <button class="button" name="name" value={value.name} aria-label={`${label} ${value.name}`}>
        {label}
      </button>
    </form>
  );
}

export function LookupListPage({ kind, section, values }: LookupListPageProps): JSX.Element {
  const columns: Column<LookupValue>[] = [
    {
      heading: "Name",
      renderCell: ({ name, isRetired }) => (
        <div class="actions">
          <strong>{name}</strong>
          {isRetired && <StatusChip status="retired" />}
        </div>
      ),
    },
    {
      heading: "Action",
      class: "end",
      renderCell: (value) => <RetirementForm path={getSectionPath(section)} value={value} />,
    },
  ];
  const emptyText = {
    title: `No ${section.toLowerCase()} yet`,
    advice: `Add the first one above. A store can't be saved without a ${kind}.`,
  };
  return (
    <Page
      title={section}
      subtitle={`Staff choose a store's ${kind} from this list. A retired one stays on existing stores.`}
    >
      <AddNameForm
        noun={kind}
        hint="To correct capital letters, add the name again as it should read."
      />
      <Table rows={values} columns={columns} emptyText={emptyText} />
    </Page>
  );
}
