import type { Application, ApplicationDetail } from "@awning/contract";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { formatDateTime } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { diffWithPreviousVersion } from "../../lib/stores/history";
import { DetailRow } from "../ui/DetailRow";
import { ApplicationStatusChip, StatusChip } from "../ui/StatusChip";
import { ApplicationSummaryCard } from "./ApplicationSummaryCard";
import { DiffSection } from "./DiffSection";
import { PhotoSection } from "./PhotoSection";
import { StoreFieldRows } from "./StoreFieldRows";
import { StoreIdentity } from "./StoreIdentity";

export function SnapshotIdentity({ application }: { application: Application }): ReactElement {
  const { storeId, snapshot, status, version } = application;
  return (
    <StoreIdentity storeId={storeId} name={snapshot.name} coverPhotoPath={snapshot.photoPaths[0]}>
      <ApplicationStatusChip status={status} />
      <StatusChip label={`Version ${version}`} />
    </StoreIdentity>
  );
}

export function SnapshotContent({ application }: { application: Application }): ReactElement {
  const nowMs = useNow();
  const { snapshot, submitterName, submittedAt } = application;
  return (
    <>
      <PhotoSection photoPaths={snapshot.photoPaths} captionFields={snapshot} />
      <StoreFieldRows fields={snapshot}>
        <DetailRow
          icon="send"
          label="Submitted"
          value={joinDetails(submitterName, formatDateTime(submittedAt, nowMs))}
        />
      </StoreFieldRows>
    </>
  );
}

/** The store as it was when `application` was submitted. */
export function SnapshotView({ application }: { application: ApplicationDetail }): ReactElement {
  const { version, priorApplications } = application;
  const diff = diffWithPreviousVersion(application, priorApplications);
  return (
    <>
      <SnapshotIdentity application={application} />
      <ApplicationSummaryCard application={application} />
      <SnapshotContent application={application} />
      {diff && <DiffSection title={`Changed since version ${version - 1}`} diff={diff} />}
    </>
  );
}
