import { getLatestApplicationStatus, requiresResubmission } from "@awning/contract";
import { memo, type ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { collapseWhitespace } from "../../lib/format-text";
import { openMyStores, openStore } from "../../lib/stores/navigation";
import { sortStores } from "../../lib/stores/sort";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { getSyncNote } from "../store-list/store-note";
import { UNSEEN_CHANGE_LABEL } from "../store-list/StoreRow";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { ApplicationStatusChip } from "../ui/StatusChip";
import { NoTasksRow } from "./NoTasksRow";

const MAX_ROW_COUNT = 5;

const ResubmissionRow = memo(function ResubmissionRow({
  store,
}: {
  store: StoreListItem;
}): ReactElement {
  const note = store.syncState && getSyncNote(store.syncState);
  return (
    <ListRow
      title={store.name}
      subtitle={collapseWhitespace(store.latestApplication?.reason ?? "")}
      note={note?.text}
      noteColor={note?.color}
      leading={<Avatar id={store.id} name={store.name} imagePath={store.coverPhotoPath} />}
      chips={<ApplicationStatusChip status={getLatestApplicationStatus(store)} />}
      dotLabel={store.hasUnseenChange ? UNSEEN_CHANGE_LABEL : undefined}
      onPress={() => openStore(store.id)}
    />
  );
});

/** The stores that were returned or rejected most recently, each with the approver's reason. */
export function ResubmissionSection({ stores }: { stores: StoreListItem[] }): ReactElement {
  const nowMs = useNow();
  const matches = sortStores(
    stores.filter((store) => requiresResubmission(store, nowMs)),
    "lastChange",
  );
  return (
    <Section title="Needs fixing" detail={matches.length || undefined}>
      <RowGroup>
        {matches.slice(0, MAX_ROW_COUNT).map((store) => (
          <ResubmissionRow key={store.id} store={store} />
        ))}
        {matches.length > MAX_ROW_COUNT && (
          <ListRow
            title={`Show all ${matches.length}`}
            titleColor="brand"
            onPress={() => openMyStores("needsFixing")}
          />
        )}
        {matches.length === 0 && (
          <NoTasksRow title="Nothing to fix" subtitle="Returned and rejected stores appear here." />
        )}
      </RowGroup>
    </Section>
  );
}
