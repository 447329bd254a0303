import type { ReactElement } from "react";
import { useDraftEntries, type DraftEntry } from "../../hooks/drafts/useDraftEntries";
import { joinDetails } from "../../lib/format-text";
import { openMyStores } from "../../lib/stores/navigation";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

type DraftGroup = "upload" | "deletion" | "form" | "failedUpload" | "failedDeletion";

function getStoreGroup({ syncState }: StoreListItem): DraftGroup {
  if (syncState?.kind === "failed" && syncState.subject === "deletion") return "failedDeletion";
  return syncState?.kind === "failed" || syncState?.kind === "conflict" ? "failedUpload" : "upload";
}

function getEntryGroup(entry: DraftEntry): DraftGroup {
  if (entry.kind !== "notes") return entry.kind;
  return entry.failedNoteCount > 0 ? "failedUpload" : "upload";
}

/** Counts the work that the server does not have yet. It is hidden if there is none. */
export function DraftSummaryCard({ stores }: { stores: StoreListItem[] }): ReactElement | null {
  const groups = [
    ...useDraftEntries().map(getEntryGroup),
    ...stores.filter((store) => store.hasQueuedDraft).map(getStoreGroup),
  ];
  if (groups.length === 0) return null;

  function formatGroup(group: DraftGroup, label: string): string | false {
    const count = groups.filter((other) => other === group).length;
    return count > 0 && `${count} ${label}`;
  }

  const failureText = joinDetails(
    formatGroup("failedUpload", "couldn't upload"),
    formatGroup("failedDeletion", "couldn't be deleted"),
  );
  return (
    <RowGroup>
      <ListRow
        title="On this phone"
        subtitle={joinDetails(
          formatGroup("upload", "to upload"),
          formatGroup("deletion", "to delete"),
          formatGroup("form", "unfinished"),
        )}
        note={failureText}
        noteColor="error"
        leading={<IconTile icon="smartphone" variant={failureText ? "error" : "warning"} />}
        onPress={() => openMyStores("all")}
      />
    </RowGroup>
  );
}
