import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { hasErrorCode } from "../../../src/api/api-error";
import { MissingStoreState } from "../../../src/components/store-detail/MissingStoreState";
import { SnapshotView } from "../../../src/components/store-detail/SnapshotView";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../../src/components/ui/ScrollScreen";
import { useSubmittedApplication } from "../../../src/hooks/store-detail/useSubmittedApplication";
import { useFieldScroll } from "../../../src/hooks/ui/useFieldScroll";
import type { FlagTarget } from "../../../src/lib/stores/flags";

export default function SnapshotScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: application, error, refetch } = useSubmittedApplication(id);
  const isUnavailable = hasErrorCode(error, "NOT_FOUND", "VALIDATION_FAILED");
  const { setScrollView, setContentView, ...scrollProps } = useFieldScroll<FlagTarget>();
  return (
    <ScrollScreen
      header={<ScreenHeader title="What was submitted" />}
      scrollRef={setScrollView}
      contentRef={setContentView}
      onRefresh={refetch}
    >
      {application && !isUnavailable ? (
        <SnapshotView application={application} {...scrollProps} />
      ) : (
        <MissingStoreState isUnavailable={isUnavailable} error={error} refetch={refetch} />
      )}
    </ScrollScreen>
  );
}
