import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStoreActions } from "../../hooks/store-detail/useStoreActions";
import { useIsOnline } from "../../hooks/useIsOnline";
import { SPACING } from "../../theme/dimensions";
import { OFFLINE_ARCHIVE_MESSAGE } from "../submission/submission-text";
import { AppText } from "../ui/AppText";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { TextButton } from "../ui/TextButton";

/** Asks for no confirmation, because Resume reverses it. */
export function ArchivePrompt({ storeId }: { storeId: string }): ReactElement {
  const { setArchived } = useStoreActions(storeId);
  const isOnline = useIsOnline();
  return (
    <DoubleTapGuard>
      <View style={styles.prompt}>
        <AppText color="secondary" style={styles.question}>
          {isOnline ? "Not going ahead?" : OFFLINE_ARCHIVE_MESSAGE}
        </AppText>
        <TextButton
          label="Stop pursuing"
          isDisabled={!isOnline}
          onPress={() => setArchived(true)}
        />
      </View>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  question: { flex: 1 },
});
