import { memo, type ReactElement } from "react";
import type { DraftEntry } from "../../hooks/drafts/useDraftEntries";
import { useFormLockCode } from "../../hooks/drafts/useFailureCode";
import { formatCount, joinDetails } from "../../lib/format-text";
import { shortenAddress } from "../../lib/stores/field-labels";
import { openStore, openStoreForm } from "../../lib/stores/navigation";
import { applyPhotoChanges } from "../../sync/drafts/photo-changes";
import { Avatar } from "../ui/Avatar";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { StatusChip } from "../ui/StatusChip";

type FormEntry = Extract<DraftEntry, { kind: "form" }>;

function UnfinishedFormRow({
  entry: { storeId, fields, draft },
}: {
  entry: FormEntry;
}): ReactElement {
  const { isNewStore, baseFields } = draft;
  const isLocked = useFormLockCode(storeId, isNewStore) !== null;
  const name = [fields.name.trim(), baseFields.name].find(Boolean) ?? "Unnamed store";
  const resumeNote = isNewStore ? "Tap to continue" : "Tap to continue editing";
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(fields.address.trim(), fields.district) || "No address yet"}
      note={isLocked ? "Can't be saved now" : resumeNote}
      noteColor={isLocked ? "error" : "secondary"}
      leading={<Avatar id={storeId} name={name} imagePath={applyPhotoChanges([], draft)[0]} />}
      chips={<StatusChip label="Unfinished" />}
      onPress={() => openStoreForm(storeId, isNewStore)}
    />
  );
}

function getQueueNote(entry: Exclude<DraftEntry, FormEntry>): string {
  if (entry.kind === "deletion") return "Waiting to be deleted";
  return entry.failedNoteCount > 0
    ? `Couldn't upload ${formatCount(entry.failedNoteCount, "note")}`
    : `${formatCount(entry.draft.notes.length, "note")} waiting to upload`;
}

export const DraftEntryRow = memo(function DraftEntryRow({
  entry,
}: {
  entry: DraftEntry;
}): ReactElement {
  if (entry.kind === "form") return <UnfinishedFormRow entry={entry} />;
  const { storeId, fields } = entry;
  return (
    <ListRow
      title={fields.name}
      subtitle={joinDetails(shortenAddress(fields.address), fields.district)}
      isTruncated={false}
      note={getQueueNote(entry)}
      noteColor={entry.kind === "notes" && entry.failedNoteCount > 0 ? "error" : "warning"}
      leading={
        <IconTile size="large" icon={entry.kind === "notes" ? "message-square" : "trash-2"} />
      }
      onPress={() => openStore(storeId)}
    />
  );
});
