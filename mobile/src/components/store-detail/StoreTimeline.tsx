import type { Application, TimelineItem } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { convertEditToDiff, diffWithPreviousVersion } from "../../lib/stores/history";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { TextButton } from "../ui/TextButton";
import { InsetPanel } from "./InsetPanel";
import { SnapshotDiffView } from "./SnapshotDiffView";
import { formatActorAndTime } from "./summary-text";
import { getTimelineLabel } from "./timeline-labels";

interface StoreTimelineProps {
  items: TimelineItem[];
  applications: Application[];
}

export function StoreTimeline({ items, applications }: StoreTimelineProps): ReactElement {
  const styles = useStyles();
  const nowMs = useNow();
  return (
    <Card role="list" aria-label="Timeline">
      {items.map((entry, index) => {
        const { title, icon, variant } = getTimelineLabel(entry);
        const isLast = index === items.length - 1;
        const isSubmission = entry.kind === "application" && entry.toStatus === "pending";
        return (
          <View key={entry.id} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <IconTile size="small" icon={icon} variant={variant} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.content, !isLast && styles.spaced]}>
              <View accessible>
                <AppText variant="rowTitle">{title}</AppText>
                <AppText variant="subtitle" color="secondary">
                  {formatActorAndTime(entry, nowMs)}
                </AppText>
              </View>
              {entry.kind === "edit" && (
                <InsetPanel>
                  <SnapshotDiffView diff={convertEditToDiff(entry)} />
                </InsetPanel>
              )}
              {entry.kind !== "edit" && entry.note ? (
                <InsetPanel>
                  <AppText selectable>{entry.note}</AppText>
                </InsetPanel>
              ) : null}
              {isSubmission && (
                <SubmissionDetails
                  applicationId={entry.applicationId}
                  applications={applications}
                />
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

interface SubmissionDetailsProps {
  applicationId: string;
  applications: Application[];
}

function SubmissionDetails({ applicationId, applications }: SubmissionDetailsProps): ReactElement {
  const styles = useStyles();
  const application = applications.find(({ id }) => id === applicationId);
  const diff = application && diffWithPreviousVersion(application, applications);
  return (
    <>
      {diff !== undefined && (
        <InsetPanel>
          {diff ? (
            <SnapshotDiffView diff={diff} />
          ) : (
            <AppText color="secondary">No changes</AppText>
          )}
        </InsetPanel>
      )}
      <TextButton
        label="View what was submitted"
        onPress={() => router.navigate(`/applications/${applicationId}`)}
        style={styles.link}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  entry: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center" },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.outline },
  content: { flex: 1, gap: 6, paddingTop: 3 },
  spaced: { paddingBottom: spacing.lg },
  link: { alignSelf: "flex-start", marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
