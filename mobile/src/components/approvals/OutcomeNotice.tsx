import type { ApplicationOutcome } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useNow } from "../../hooks/useNow";
import { formatDateTime } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { APPLICATION_STATUS_LABELS } from "../../lib/status-labels";
import { SIZES, SPACING } from "../../theme/dimensions";
import { InlineNotice } from "../ui/InlineNotice";
import { ALREADY_DECIDED_MESSAGE } from "./decision-text";

/** Says that someone else closed the application. It goes below the header and does not scroll. */
export function OutcomeNotice({ outcome }: { outcome: ApplicationOutcome }): ReactElement {
  const { status, approverName, decidedAt } = outcome;
  const nowMs = useNow();
  const notice =
    approverName && decidedAt
      ? {
          title: ALREADY_DECIDED_MESSAGE,
          message: joinDetails(
            `${APPLICATION_STATUS_LABELS[status]} by ${approverName}`,
            formatDateTime(decidedAt, nowMs),
          ),
        }
      : { title: "This application was withdrawn", message: "It no longer needs a decision." };
  useAnnouncement(`${notice.title}. ${notice.message}`);
  return (
    <View role="alert" style={styles.container}>
      <InlineNotice variant="warning" icon="info" {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
});
