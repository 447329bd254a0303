import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { collapseWhitespace } from "../../lib/format-text";
import { SIZES, SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { RowContainer } from "../ui/RowContainer";
import { RowGroup } from "../ui/RowGroup";

interface RecentReasonListProps {
  reasons: readonly string[];
  onSelect: (reason: string) => void;
}

export function RecentReasonList({ reasons, onSelect }: RecentReasonListProps): ReactElement {
  return (
    <View style={styles.list}>
      <AppText variant="label" color="secondary">
        Your recent reasons
      </AppText>
      <RowGroup>
        {reasons.map((reason) => (
          <RowContainer key={reason} onPress={() => onSelect(reason)} style={styles.row}>
            <AppText numberOfLines={2} style={styles.reason}>
              {collapseWhitespace(reason)}
            </AppText>
          </RowContainer>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { minHeight: SIZES.touchTarget },
  reason: { flex: 1 },
});
