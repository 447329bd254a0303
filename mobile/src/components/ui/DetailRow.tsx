import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { RowContainer } from "./RowContainer";
import { useScaledWidth } from "../../hooks/ui/useScaledWidth";

/** Below this scaled width, a value beside its label would break inside words. */
const MIN_WIDTH_FOR_SIDE_VALUE = 290;

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

export function DetailRow({ icon, label, value, onPress }: DetailRowProps): ReactElement {
  const isStacked = useScaledWidth() < MIN_WIDTH_FOR_SIDE_VALUE;
  return (
    <RowContainer accessible onPress={onPress} style={styles.row}>
      <Icon name={icon} size={17} color="secondary" />
      <View style={[styles.content, !isStacked && styles.line]}>
        <AppText color="secondary" style={!isStacked && styles.label}>
          {label}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={onPress ? "brand" : "primary"}
          selectable={!onPress}
          style={!isStacked && styles.value}
        >
          {value}
        </AppText>
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, gap: 10 },
  content: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  label: { maxWidth: "45%" },
  value: { flex: 1, minWidth: 0, textAlign: "right" },
});
