import { pickStoreFields } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { openNewStore } from "../../hooks/drafts/open-new-store";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { isStoreAbsent, useFailureCode } from "../../hooks/drafts/useFailureCode";
import type { StoreView } from "../../sync/drafts/store-view";
import type { FailedState } from "../../sync/drafts/sync-state";
import { InlineNotice } from "../ui/InlineNotice";
import { TextButton } from "../ui/TextButton";
import { DiscardDraftButton } from "./DiscardDraftButton";
import { getFailureMessage } from "./failure-messages";
import { SaveAsNewStoreSheet } from "./SaveAsNewStoreSheet";
import { getSyncLabel } from "./sync-labels";

export interface FailureNoticeProps {
  store: StoreView;
  syncState: FailedState;
}

export function EditFailureNotice({ store, syncState }: FailureNoticeProps): ReactElement {
  const { retryDraft, saveAsNewStore } = useDraftQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const code = useFailureCode(store.id, syncState.code);
  const cause = getFailureMessage(code);
  const message =
    code === "APPLICATION_PENDING"
      ? `${cause} Your changes upload once the application is decided or withdrawn.`
      : cause;
  return (
    <InlineNotice
      variant="error"
      icon="alert-circle"
      title={getSyncLabel(syncState)}
      message={message}
    >
      {isStoreAbsent(code) && (
        <TextButton label="Save as new store" onPress={() => setIsConfirming(true)} />
      )}
      <TextButton label="Retry" onPress={() => retryDraft(store.id)} />
      <DiscardDraftButton storeId={store.id} queuedPhotoCount={syncState.queuedPhotoPaths.length} />
      <SaveAsNewStoreSheet
        isOpen={isConfirming && isStoreAbsent(code)}
        code={code}
        onConfirm={() => saveAsNewStore(store.id, pickStoreFields(store)).then(openNewStore)}
        onClose={() => setIsConfirming(false)}
      />
    </InlineNotice>
  );
}
