import type { ApplicationOutcome } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useNow } from "../../hooks/useNow";
import { SIZES, SPACING } from "../../theme/dimensions";
import { InlineNotice } from "../ui/InlineNotice";
import { describeOutcome } from "./decision-text";

/** Says that someone else closed the application. It goes below the header and does not scroll. */
export function OutcomeNotice({ outcome }: { outcome: ApplicationOutcome }): ReactElement {
  const { title, message } = describeOutcome(outcome, useNow());
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" style={styles.container}>
      <InlineNotice variant="warning" icon="info" title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
});
