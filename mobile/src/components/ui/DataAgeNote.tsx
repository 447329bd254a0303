import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { formatDateTime } from "../../lib/format-date";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";

interface DataAgeNoteProps {
  updatedAtMs: number;
  /** If defined, the note says that a refresh failed and offers to retry it. */
  onRetry?: () => unknown;
}

export function DataAgeNote({ updatedAtMs, onRetry }: DataAgeNoteProps): ReactElement {
  const ageText = `Updated ${formatDateTime(updatedAtMs, useNow())}`;
  return (
    <View style={styles.note}>
      <Icon name="clock" size={14} color="secondary" />
      <AppText variant="label" color="secondary" style={styles.text}>
        {onRetry ? `Couldn't refresh. ${ageText}` : ageText}
      </AppText>
      {onRetry && <TextButton label="Try again" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
