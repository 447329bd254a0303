import type { ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreView } from "../../sync/drafts/store-view";
import type { FlagProps } from "./flag-props";
import { PhotoChip } from "./PhotoChip";
import { PhotoSection } from "./PhotoSection";

interface StorePhotosProps extends FlagProps {
  store: StoreView;
  isFetching: boolean;
}

/** The store's photos, with a chip on each one that is not on the server. */
export function StorePhotos({ store, isFetching, ...flagProps }: StorePhotosProps): ReactElement {
  const isOnline = useIsOnline();
  const { photoPaths, unloadedPhotoCount, syncState } = store;

  function renderUploadChip(path: string): ReactElement | null {
    if (!syncState || !("queuedPhotoPaths" in syncState)) return null;
    if (!syncState.queuedPhotoPaths.includes(path)) return null;
    return syncState.failedPhotos.some((photo) => photo.path === path) ? (
      <PhotoChip label="Failed" variant="error" />
    ) : (
      <PhotoChip label="On phone" variant="warning" />
    );
  }

  return (
    <PhotoSection
      {...flagProps}
      photoPaths={photoPaths}
      placeholderCount={unloadedPhotoCount}
      renderOverlay={renderUploadChip}
      note={
        unloadedPhotoCount > 0 && !isOnline && !isFetching
          ? "Photos load when you're back online."
          : null
      }
    />
  );
}
