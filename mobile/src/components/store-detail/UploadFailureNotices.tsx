import { diffSnapshots } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { formatCount } from "../../lib/format-text";
import type { StoreView } from "../../sync/drafts/store-view";
import type { StoreSyncState } from "../../sync/drafts/sync-state";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { InlineNotice } from "../ui/InlineNotice";
import { TextButton } from "../ui/TextButton";
import { DiffSection } from "./DiffSection";

interface UploadFailureNoticesProps {
  store: StoreView;
  syncState: Extract<StoreSyncState, { kind: "failed" }>;
}

/** Shows why the server refused the store's saved changes, and what the user can do about it. */
export function UploadFailureNotices({
  store,
  syncState,
}: UploadFailureNoticesProps): ReactElement {
  const draftQueue = useDraftQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, message, serverFields, failedPhotos, unsentPhotoPaths } = syncState;
  const isCausedByPhoto = failedPhotos.some((photo) => photo.message === message);
  const conflict = serverFields && diffSnapshots({ ...store, ...serverFields }, store);
  const photoClause =
    unsentPhotoPaths.length > 0
      ? `, including ${formatCount(unsentPhotoPaths.length, "photo")},`
      : "";

  return (
    <>
      {!isCausedByPhoto && (
        <InlineNotice variant="error" icon="alert-circle" title={label} message={message}>
          {serverFields && (
            <TextButton
              label="Keep mine"
              onPress={() => draftQueue.overwriteServerFields(store.id)}
            />
          )}
          <TextButton label="Retry" onPress={() => draftQueue.retryDraft(store.id)} />
          <TextButton label="Discard" onPress={() => setIsConfirming(true)} />
        </InlineNotice>
      )}
      {conflict && (
        <DiffSection title="Differences" detail="other device → yours" diff={conflict} />
      )}
      {failedPhotos.map((photo) => (
        <InlineNotice
          key={photo.path}
          variant="error"
          icon="image"
          title={`Couldn't upload photo ${store.photoPaths.indexOf(photo.path) + 1}`}
          message={photo.message}
        >
          <TextButton label="Retry" onPress={() => draftQueue.retryPhoto(store.id, photo.path)} />
          <TextButton label="Remove" onPress={() => draftQueue.removePhoto(store.id, photo.path)} />
        </InlineNotice>
      ))}
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Discard your changes?"
        message={`The changes that weren't uploaded${photoClause} will be deleted from this phone.`}
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={() => draftQueue.discardDraft(store.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
