import type { Application, ApplicationDetail, SnapshotDiff } from "@awning/contract";
import type { ReactElement } from "react";
import type { FieldScroll } from "../../hooks/ui/useFieldScroll";
import { useNow } from "../../hooks/useNow";
import { formatDateTime } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { type FlagTarget, listFlagItems } from "../../lib/stores/flags";
import { diffWithPreviousVersion } from "../../lib/stores/history";
import { FlagChecklist } from "../submission/FlagChecklist";
import { CaptionedText } from "../ui/CaptionedText";
import { CardSection } from "../ui/CardSection";
import { DetailRow } from "../ui/DetailRow";
import { ApplicationStatusChip, StatusChip } from "../ui/StatusChip";
import { ApplicationSummaryCard } from "./ApplicationSummaryCard";
import { DiffSection } from "./DiffSection";
import type { FlagProps } from "./flag-props";
import { PhotoChip } from "./PhotoChip";
import { PhotoSection } from "./PhotoSection";
import { StoreFieldRows } from "./StoreFieldRows";
import { StoreIdentity } from "./StoreIdentity";

interface SnapshotProps extends Pick<FlagProps, "setFieldView"> {
  application: Application;
}

export function SnapshotIdentity({ application, setFieldView }: SnapshotProps): ReactElement {
  const { storeId, snapshot, status, version } = application;
  return (
    <StoreIdentity
      ref={(view) => setFieldView?.("name", view)}
      storeId={storeId}
      name={snapshot.name}
      coverPhotoPath={snapshot.photoPaths[0]}
    >
      <ApplicationStatusChip status={status} />
      <StatusChip label={`Version ${version}`} />
    </StoreIdentity>
  );
}

interface SnapshotContentProps extends SnapshotProps {
  /** The changes since the previous version. Its added photos are labelled. */
  diff: SnapshotDiff | null | undefined;
}

export function SnapshotContent({
  application,
  diff,
  setFieldView,
}: SnapshotContentProps): ReactElement {
  const nowMs = useNow();
  const { snapshot, submitterName, submittedAt } = application;
  const flagProps = { flagItems: listFlagItems(application), setFieldView };
  return (
    <>
      <PhotoSection
        {...flagProps}
        photoPaths={snapshot.photoPaths}
        captionFields={snapshot}
        renderOverlay={(path) =>
          diff?.addedPhotoPaths.includes(path) && <PhotoChip label="New" variant="success" />
        }
      />
      <StoreFieldRows {...flagProps} fields={snapshot}>
        <DetailRow
          icon="send"
          label="Submitted"
          value={joinDetails(submitterName, formatDateTime(submittedAt, nowMs))}
        />
      </StoreFieldRows>
    </>
  );
}

interface SnapshotViewProps extends Pick<
  FieldScroll<FlagTarget>,
  "setFieldView" | "scrollToField"
> {
  application: ApplicationDetail;
}

/** The store as it was when `application` was submitted. */
export function SnapshotView({
  application,
  setFieldView,
  scrollToField,
}: SnapshotViewProps): ReactElement {
  const { version, priorApplications, submissionNote, submitterName } = application;
  const diff = diffWithPreviousVersion(application, priorApplications);
  return (
    <>
      <SnapshotIdentity application={application} setFieldView={setFieldView} />
      <ApplicationSummaryCard
        application={application}
        checklist={<FlagChecklist items={listFlagItems(application)} onSelect={scrollToField} />}
      />
      {submissionNote ? (
        <CardSection title="Note to the approver">
          <CaptionedText text={submissionNote} caption={submitterName} />
        </CardSection>
      ) : null}
      <SnapshotContent application={application} diff={diff} setFieldView={setFieldView} />
      {diff && <DiffSection title={`Changed since version ${version - 1}`} diff={diff} />}
    </>
  );
}
