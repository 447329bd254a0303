import type { ApplicationDetail } from "@awning/contract";
import type { ReactElement } from "react";
import { diffWithPreviousVersion } from "../../lib/stores/history";
import { SnapshotView } from "../store-detail/SnapshotView";
import { InlineNotice } from "../ui/InlineNotice";
import { PriorDecisions } from "./PriorDecisions";

export function ApplicationReview({
  application,
}: {
  application: ApplicationDetail;
}): ReactElement {
  const { priorApplications, version } = application;
  const isUnchanged = diffWithPreviousVersion(application, priorApplications) === null;
  return (
    <>
      <SnapshotView application={application} />
      {isUnchanged && (
        <InlineNotice icon="info" message={`Nothing has changed since version ${version - 1}.`} />
      )}
      {priorApplications.length > 0 && <PriorDecisions applications={priorApplications} />}
    </>
  );
}
