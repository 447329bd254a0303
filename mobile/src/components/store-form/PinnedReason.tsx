import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { usePlatformUi } from "../../adapters/platform-ui";
import {
  APPLICATION_STATUS_LABELS,
  APPLICATION_STATUS_VARIANTS,
} from "../../lib/stores/status-labels";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreView } from "../../sync/drafts/store-view";
import { RADII, SIZES, SPACING } from "../../theme/dimensions";
import { InlineNotice } from "../ui/InlineNotice";

/** Keeps the approver's reason in view. A long one scrolls, so that the form keeps most of the height. */
export function PinnedReason({ store }: { store: StoreView }): ReactElement | null {
  const { scrollViewProps } = usePlatformUi();
  const application = store.latestApplication;
  if (!application?.reason) return null;
  const statusLabel = APPLICATION_STATUS_LABELS[application.status];
  const approverName = findLatestApplication(store)?.approverName;
  return (
    <ScrollView
      {...scrollViewProps}
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.container}
    >
      <InlineNotice
        variant={APPLICATION_STATUS_VARIANTS[application.status]}
        title={approverName ? `${statusLabel} by ${approverName}` : statusLabel}
        message={application.reason}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: "24%",
    marginHorizontal: SIZES.gutter,
    marginBottom: SPACING.md,
    borderRadius: RADII.panel,
  },
});
