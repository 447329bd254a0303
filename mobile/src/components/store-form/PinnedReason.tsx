import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { usePlatformUi } from "../../adapters/platform-ui";
import { useIsKeyboardVisible } from "../../hooks/ui/useIsKeyboardVisible";
import type { FlagItem, FlagTarget } from "../../lib/stores/flags";
import { findLatestApplication } from "../../lib/stores/history";
import { APPLICATION_STATUS_VARIANTS, formatDecision } from "../../lib/stores/status-labels";
import type { StoreView } from "../../sync/drafts/store-view";
import { useTintStyles } from "../../theme/color-styles";
import { RADII, SIZES, SPACING } from "../../theme/dimensions";
import { FlagChecklist } from "../submission/FlagChecklist";
import { AppText } from "../ui/AppText";

interface PinnedReasonProps {
  store: StoreView;
  flagItems: readonly FlagItem[];
  onSelectFlag: (target: FlagTarget) => void;
}

/**
 * Keeps the approver's reason and marks in view. Both scroll, and the marks are hidden while the
 * keyboard is open, so that the form keeps most of the height.
 */
export function PinnedReason({
  store,
  flagItems,
  onSelectFlag,
}: PinnedReasonProps): ReactElement | null {
  const { scrollViewProps } = usePlatformUi();
  const tintStyles = useTintStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const application = store.latestApplication;
  if (!application?.reason) return null;
  const variant = APPLICATION_STATUS_VARIANTS[application.status];
  const approverName = findLatestApplication(store)?.approverName;
  return (
    <View style={[styles.panel, tintStyles[variant]]}>
      <ScrollView {...scrollViewProps} alwaysBounceVertical={false} persistentScrollbar>
        <View accessible style={styles.inset}>
          <AppText variant="bodyStrong" color={variant}>
            {formatDecision(application.status, approverName)}
          </AppText>
          <AppText color={variant}>{application.reason}</AppText>
        </View>
      </ScrollView>
      {flagItems.length > 0 && !isKeyboardVisible && (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.checklist}
          contentContainerStyle={styles.inset}
        >
          <FlagChecklist items={flagItems} onSelect={onSelectFlag} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: "27%",
    marginHorizontal: SIZES.gutter,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.panel,
  },
  inset: { paddingHorizontal: 14 },
  checklist: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
