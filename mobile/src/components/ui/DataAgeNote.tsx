import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { UnreadableResponseError } from "../../api/api-error";
import { useNow } from "../../hooks/useNow";
import { formatDateTime } from "../../lib/format-date";
import { convertToServerTime } from "../../lib/server-clock";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";

interface DataAgeNoteProps {
  /** By the device's clock. */
  updatedAtMs: number;
  error: Error | null;
  /** If defined, the note says that a refresh failed and offers to retry it. */
  onRetry?: () => unknown;
}

export function DataAgeNote({ updatedAtMs, error, onRetry }: DataAgeNoteProps): ReactElement {
  const ageText = `Updated ${formatDateTime(convertToServerTime(updatedAtMs), useNow())}`;
  const failureText =
    error instanceof UnreadableResponseError ? "Update Awning to refresh." : "Couldn't refresh.";
  return (
    <View style={styles.note}>
      <Icon name="clock" size={14} color="secondary" />
      <AppText variant="label" color="secondary" style={styles.text}>
        {onRetry ? `${failureText} ${ageText}` : ageText}
      </AppText>
      {onRetry && <TextButton label="Try again" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
