import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { RowContainer } from "./RowContainer";

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

export function DetailRow({ icon, label, value, onPress }: DetailRowProps): ReactElement {
  return (
    <RowContainer accessible onPress={onPress} style={styles.row}>
      <Icon name={icon} size={17} color="secondary" />
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={onPress ? "brand" : "primary"}
        selectable={!onPress}
        style={styles.value}
      >
        {value}
      </AppText>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, gap: 10 },
  label: { maxWidth: "45%" },
  value: { flex: 1, minWidth: 0, textAlign: "right" },
});
