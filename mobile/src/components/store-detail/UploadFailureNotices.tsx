import type { ReactElement } from "react";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import type { StoreView } from "../../sync/drafts/store-view";
import { ConflictCard } from "../drafts/ConflictCard";
import { DeletionFailureNotice } from "../drafts/DeletionFailureNotice";
import { EditFailureNotice } from "../drafts/EditFailureNotice";
import { getFailureMessage } from "../drafts/failure-messages";
import { InlineNotice } from "../ui/InlineNotice";
import { TextButton } from "../ui/TextButton";

/** Shows why the store's saved changes are not on the server, and what the user can do about it. */
export function UploadFailureNotices({ store }: { store: StoreView }): ReactElement | null {
  const { retryPhoto, removePhoto } = useDraftQueue();
  const { id, syncState } = store;
  if (syncState?.kind === "conflict") {
    const { conflicts, queuedPhotoPaths } = syncState;
    return (
      <ConflictCard storeId={id} conflicts={conflicts} queuedPhotoCount={queuedPhotoPaths.length} />
    );
  }
  if (syncState?.kind !== "failed") return null;

  return (
    <>
      {syncState.subject === "edit" && <EditFailureNotice store={store} syncState={syncState} />}
      {syncState.subject === "deletion" && (
        <DeletionFailureNotice store={store} syncState={syncState} />
      )}
      {syncState.failedPhotos.map(({ path, code }) => (
        <InlineNotice
          key={path}
          variant="error"
          icon="image"
          title={`Couldn't upload photo ${store.photoPaths.indexOf(path) + 1}`}
          message={getFailureMessage(code)}
        >
          <TextButton label="Retry" onPress={() => retryPhoto(id, path)} />
          <TextButton label="Remove" onPress={() => removePhoto(id, path)} />
        </InlineNotice>
      ))}
    </>
  );
}
