import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "./AppText";
import type { SectionAction } from "./SectionHeading";
import { TextButton } from "./TextButton";

interface PromptRowProps {
  text: string;
  action: SectionAction;
  /** Replaces `text` while `action` is disabled. */
  disabledReason?: string;
}

/** One line of secondary text, with a text button at the right. */
export function PromptRow({ text, action, disabledReason = text }: PromptRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color="secondary" style={styles.text}>
        {action.isDisabled ? disabledReason : text}
      </AppText>
      <TextButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  text: { flex: 1, minWidth: "40%", paddingVertical: SPACING.sm },
});
