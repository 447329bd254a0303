import type { ReactElement } from "react";
import { useLocalDrafts } from "../../hooks/drafts/useLocalDrafts";
import { joinDetails } from "../../lib/format-text";
import { openMyStores } from "../../lib/stores/navigation";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

/** Counts the work that the server does not have yet. It is hidden if there is none. */
export function DraftSummaryCard({ stores }: { stores: StoreListItem[] }): ReactElement | null {
  const unfinishedCount = useLocalDrafts().localDrafts.length;
  const queuedStores = stores.filter((store) => store.hasQueuedDraft);
  if (queuedStores.length + unfinishedCount === 0) return null;

  const failedCount = queuedStores.filter((store) => store.syncState?.kind === "failed").length;
  const waitingCount = queuedStores.length - failedCount;
  return (
    <RowGroup>
      <ListRow
        title="On this phone"
        subtitle={joinDetails(
          waitingCount > 0 && `${waitingCount} to upload`,
          unfinishedCount > 0 && `${unfinishedCount} unfinished`,
        )}
        note={failedCount > 0 ? `${failedCount} couldn't upload` : null}
        noteColor="error"
        leading={<IconTile icon="smartphone" variant={failedCount > 0 ? "error" : "warning"} />}
        onPress={() => openMyStores("all")}
      />
    </RowGroup>
  );
}
