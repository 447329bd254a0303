import {
  diffSnapshots,
  getUnchangedFlags,
  type Application,
  type ApplicationReview,
  type StoreSnapshot,
} from "@awning/contract";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../lib/format-text";
import { APPLICATION_STATUS_LABELS } from "../../lib/stores/status-labels";
import { SPACING } from "../../theme/dimensions";
import { SnapshotDiffView } from "../store-detail/SnapshotDiffView";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { formatFlags } from "./review-text";

function CardSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

function CaptionedText({ text, caption }: { text: string | null; caption: string }): ReactElement {
  return (
    <View>
      {text ? <AppText selectable>{text}</AppText> : null}
      <AppText variant="label" color="secondary">
        {caption}
      </AppText>
    </View>
  );
}

function SnapshotChanges({
  previous,
  current,
}: Record<"previous" | "current", StoreSnapshot>): ReactElement {
  const diff = diffSnapshots(previous, current);
  if (diff) return <SnapshotDiffView diff={diff} />;
  return <AppText variant="bodyStrong">Nothing has changed.</AppText>;
}

function describeDecision(application: Application): string {
  const { status, approverName, snapshot } = application;
  const flagText = formatFlags(application, snapshot.photoPaths);
  return joinDetails(
    APPLICATION_STATUS_LABELS[status] + (approverName ? ` by ${approverName}` : ""),
    flagText && `marked ${flagText}`,
  );
}

/** What changed since the previous version and why, and since the last approval or the import. */
export function ChangeSections({ review }: { review: ApplicationReview }): ReactElement {
  const { snapshot, submissionNote, submitterName, priorApplications, store } = review;
  const [previous] = priorApplications;
  const lastApproval = priorApplications.find(({ status }) => status === "approved");
  const approvedSnapshot = lastApproval?.snapshot ?? store?.approvedSnapshot;
  const unchangedFlagText =
    previous && formatFlags(getUnchangedFlags(previous, snapshot), snapshot.photoPaths);
  const note = submissionNote ? (
    <CaptionedText text={`“${submissionNote}”`} caption={submitterName} />
  ) : null;
  return (
    <>
      {previous ? (
        <CardSection title={`Since version ${previous.version}`}>
          <CaptionedText text={previous.reason} caption={describeDecision(previous)} />
          <SnapshotChanges previous={previous.snapshot} current={snapshot} />
          {unchangedFlagText ? (
            <AppText color="warning">{`Marked but not changed: ${unchangedFlagText}`}</AppText>
          ) : null}
          {note}
        </CardSection>
      ) : (
        note && <CardSection title="Note">{note}</CardSection>
      )}
      {approvedSnapshot && previous?.status !== "approved" && (
        <CardSection
          title={lastApproval ? `Since approved version ${lastApproval.version}` : "Since import"}
        >
          <SnapshotChanges previous={approvedSnapshot} current={snapshot} />
        </CardSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
