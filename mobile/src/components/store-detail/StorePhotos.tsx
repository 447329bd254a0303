import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreView } from "../../sync/drafts/store-view";
import { createThemedStyles } from "../../theme/theme";
import { StatusChip } from "../ui/StatusChip";
import { PhotoSection } from "./PhotoSection";

/** The store's photos, with a chip on each one that is not on the server. */
export function StorePhotos({
  store,
  isFetching,
}: {
  store: StoreView;
  isFetching: boolean;
}): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { photoPaths, unloadedPhotoCount, syncState } = store;

  function renderUploadChip(path: string): ReactElement | null {
    if (!syncState || !("queuedPhotoPaths" in syncState)) return null;
    if (!syncState.queuedPhotoPaths.includes(path)) return null;
    const hasFailed = syncState.failedPhotos.some((photo) => photo.path === path);
    return (
      <View style={styles.chip}>
        <StatusChip
          label={hasFailed ? "Failed" : "On phone"}
          variant={hasFailed ? "error" : "warning"}
        />
      </View>
    );
  }

  return (
    <PhotoSection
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

const useStyles = createThemedStyles(({ colors, radii }) => ({
  chip: {
    position: "absolute",
    left: 10,
    bottom: 10,
    maxWidth: "90%",
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
}));
