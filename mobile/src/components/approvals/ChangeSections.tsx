import {
  diffSnapshots,
  type Application,
  type ApplicationReview,
  type StoreSnapshot,
} from "@awning/contract";
import type { ReactElement } from "react";
import { joinDetails } from "../../lib/format-text";
import { describeUnchangedFlags, formatFlagLabels, listFlagItems } from "../../lib/stores/flags";
import { formatDecision } from "../../lib/stores/status-labels";
import { SnapshotDiffView } from "../store-detail/SnapshotDiffView";
import { AppText } from "../ui/AppText";
import { CaptionedText } from "../ui/CaptionedText";
import { CardSection } from "../ui/CardSection";

function SnapshotChanges({
  previous,
  current,
}: Record<"previous" | "current", StoreSnapshot>): ReactElement {
  const diff = diffSnapshots(previous, current);
  if (diff) return <SnapshotDiffView diff={diff} />;
  return <AppText variant="bodyStrong">Nothing has changed.</AppText>;
}

function describeDecision(application: Application): string {
  const { status, approverName } = application;
  const flagText = formatFlagLabels(listFlagItems(application));
  return joinDetails(formatDecision(status, approverName), flagText && `marked ${flagText}`);
}

/** What changed since the previous version and why, and since the last approval or the import. */
export function ChangeSections({ review }: { review: ApplicationReview }): ReactElement {
  const { snapshot, submissionNote, submitterName, priorApplications, store } = review;
  const [previous] = priorApplications;
  const lastApproval = priorApplications.find(({ status }) => status === "approved");
  const approvedSnapshot = lastApproval?.snapshot ?? store?.approvedSnapshot;
  const unchangedFlagText = previous && describeUnchangedFlags(previous, snapshot);
  const note = submissionNote ? (
    <CaptionedText text={`“${submissionNote}”`} caption={submitterName} />
  ) : null;
  return (
    <>
      {previous ? (
        <CardSection title={`Since version ${previous.version}`}>
          <CaptionedText text={previous.reason} caption={describeDecision(previous)} />
          <SnapshotChanges previous={previous.snapshot} current={snapshot} />
          {unchangedFlagText ? <AppText color="warning">{unchangedFlagText}</AppText> : null}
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
