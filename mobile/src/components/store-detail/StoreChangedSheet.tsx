import type { ReactElement } from "react";
import type { StoreActions } from "../../hooks/store-detail/useStoreActions";
import type { SubmitOptions } from "../../sync/application-actions";
import { AppText } from "../ui/AppText";
import { BottomSheet } from "../ui/BottomSheet";
import { Card } from "../ui/Card";
import { ConfirmationButtons } from "../ui/ConfirmationButtons";
import { SnapshotDiffView } from "./SnapshotDiffView";

interface StoreChangedSheetProps extends Pick<
  StoreActions,
  "blockedSubmission" | "cancelSubmission"
> {
  submitStore: (options: SubmitOptions) => Promise<unknown>;
}

/** Asks before submitting changes that the user had not seen when they tapped Submit. */
export function StoreChangedSheet({
  blockedSubmission,
  submitStore,
  cancelSubmission,
}: StoreChangedSheetProps): ReactElement | null {
  if (!blockedSubmission) return null;
  const footer = (
    <ConfirmationButtons
      label="Submit with changes"
      onConfirm={() => submitStore(blockedSubmission.options)}
      onCancel={cancelSubmission}
    />
  );
  return (
    <BottomSheet
      isOpen
      title="Changed on another device"
      onClose={cancelSubmission}
      footer={footer}
    >
      <AppText variant="bodyLarge" color="secondary">
        Nothing is submitted yet. The application would also include these changes.
      </AppText>
      <Card>
        <SnapshotDiffView diff={blockedSubmission.diff} />
      </Card>
    </BottomSheet>
  );
}
