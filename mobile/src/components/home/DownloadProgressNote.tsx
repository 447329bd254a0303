import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useReplicaProgress } from "../../hooks/store-list/useReplicaProgress";
import { useDebouncedValue } from "../../hooks/ui/useDebouncedValue";
import { formatCount } from "../../lib/format-text";
import { AppText } from "../ui/AppText";

/** A shorter download is not mentioned. */
const DISPLAY_DELAY_MS = 500;

export function DownloadProgressNote(): ReactElement | null {
  const progress = useReplicaProgress();
  const isShown = useDebouncedValue(progress !== null, DISPLAY_DELAY_MS);
  if (!progress || !isShown) return null;
  return (
    <AppText variant="label" color="onSummarySecondary" style={styles.note}>
      {`${progress.detailCount} of ${formatCount(progress.storeCount, "store")} saved for offline use`}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { width: "100%", textAlign: "center" } });
