import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreSyncState } from "../../sync/drafts/sync-state";
import { createThemedStyles } from "../../theme/theme";
import { getSyncLabel } from "../drafts/sync-labels";
import { SummaryNote } from "./SummaryParts";

export function UploadProgress({ syncState }: { syncState: StoreSyncState }): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (syncState.kind === "failed" || syncState.kind === "conflict") return null;
  const label = getSyncLabel(syncState);
  if (!("totalPhotoCount" in syncState)) return <SummaryNote text={label} />;

  const { uploadedPhotoCount, totalPhotoCount } = syncState;
  const caption = isOnline
    ? "Saved on this phone. It uploads while Awning is open."
    : "Saved on this phone. It uploads when you're back online.";
  return (
    <SummaryNote text={label} caption={caption}>
      {totalPhotoCount > 0 && (
        <View
          accessible
          role="progressbar"
          aria-label="Photos uploaded"
          aria-valuemin={0}
          aria-valuemax={totalPhotoCount}
          aria-valuenow={uploadedPhotoCount}
          style={styles.bar}
        >
          {Array.from({ length: totalPhotoCount }, (_, index) => (
            <View
              key={index}
              collapsable={false}
              style={[styles.segment, index >= uploadedPhotoCount && styles.queued]}
            />
          ))}
        </View>
      )}
    </SummaryNote>
  );
}

const useStyles = createThemedStyles(({ colors, foregrounds, radii, spacing }) => ({
  bar: { flexDirection: "row", gap: spacing.xs, marginVertical: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.actionFill },
  queued: { opacity: 0.3, backgroundColor: foregrounds.onSummary },
}));
