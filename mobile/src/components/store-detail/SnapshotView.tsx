import type { ApplicationDetail } from "@awning/contract";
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

/** The store as it was when `application` was submitted. */
export function SnapshotView({ application }: { application: ApplicationDetail }): ReactElement {
  const nowMs = useNow();
  const { storeId, snapshot, status, version, submitterName, submittedAt } = application;
  const diff = diffWithPreviousVersion(application, application.priorApplications);
  return (
    <>
      <StoreIdentity storeId={storeId} name={snapshot.name} coverPhotoPath={snapshot.photoPaths[0]}>
        <ApplicationStatusChip status={status} />
        <StatusChip label={`Version ${version}`} />
      </StoreIdentity>
      <ApplicationSummaryCard application={application} />
      <PhotoSection photoPaths={snapshot.photoPaths} />
      <StoreFieldRows fields={snapshot}>
        <DetailRow
          icon="send"
          label="Submitted"
          value={joinDetails(submitterName, formatDateTime(submittedAt, nowMs))}
        />
      </StoreFieldRows>
      {diff && <DiffSection title={`Changed since version ${version - 1}`} diff={diff} />}
    </>
  );
}
