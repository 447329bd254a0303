import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { hasErrorCode } from "../../../src/api/api-error";
import { MissingStoreState } from "../../../src/components/store-detail/MissingStoreState";
import { SnapshotView } from "../../../src/components/store-detail/SnapshotView";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../../src/components/ui/ScrollScreen";
import { useSubmittedApplication } from "../../../src/hooks/store-detail/useSubmittedApplication";

export default function SnapshotScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: application, error, refetch } = useSubmittedApplication(id);
  const isUnavailable = hasErrorCode(error, "NOT_FOUND", "VALIDATION_FAILED");
  return (
    <ScrollScreen header={<ScreenHeader title="What was submitted" />} onRefresh={refetch}>
      {application && !isUnavailable ? (
        <SnapshotView application={application} />
      ) : (
        <MissingStoreState isUnavailable={isUnavailable} error={error} refetch={refetch} />
      )}
    </ScrollScreen>
  );
}
