import { diffSnapshots, type StoreFields } from "@awning/contract";
import { type ReactElement, useState } from "react";
import type { FieldErrors } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { isStoreAbsent } from "../../hooks/drafts/useFailureCode";
import type { StoreEditor } from "../../hooks/store-form/useStoreEditor";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import type { StoreFormActions } from "../../hooks/store-form/useStoreFormActions";
import { joinDetails } from "../../lib/format-text";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreFormValues } from "../../sync/drafts/local-drafts";
import type { StoreView } from "../../sync/drafts/store-view";
import { getLockMessage } from "../drafts/failure-messages";
import { SaveAsNewStoreSheet } from "../drafts/SaveAsNewStoreSheet";
import { getSyncLabel } from "../drafts/sync-labels";
import { StoreChangedSheet } from "../store-detail/StoreChangedSheet";
import { UNCHANGED_CONFIRMATION } from "../store-detail/submit-confirmation";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";

interface StoreFormActionBarProps {
  store: StoreView | null;
  form: StoreForm;
  actions: StoreFormActions;
  editor: StoreEditor;
  isResubmitting: boolean;
  /** Why the store cannot be saved now. */
  lockCode: string | null;
  onInvalid: (errors: FieldErrors<StoreFormValues>) => void;
  onAddAnother?: (savedFields: StoreFields) => void;
}

export function StoreFormActionBar({
  store,
  form,
  actions,
  editor: { photoPaths, isAddingPhotos },
  isResubmitting,
  lockCode,
  onInvalid,
  onAddAnother,
}: StoreFormActionBarProps): ReactElement {
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState<"unchanged" | "newStore" | null>(null);
  const closeConfirmation = (): void => setConfirmation(null);
  const isLocked = lockCode !== null;
  const isAbsent = isStoreAbsent(lockCode);

  function createHandler(onValid: (fields: StoreFields) => unknown): () => Promise<unknown> {
    return () => form.handleSubmit((fields) => onValid(fields), onInvalid)();
  }

  async function resubmitIfChanged(fields: StoreFields): Promise<void> {
    const application = store && findLatestApplication(store);
    if (application && !diffSnapshots(application.snapshot, { ...fields, photoPaths }))
      setConfirmation("unchanged");
    else await actions.saveAndResubmit(fields);
  }

  function getStatusLine(): string | null {
    if (lockCode) return `${getLockMessage(lockCode)} What you entered stays on this phone.`;
    if (!isResubmitting) return null;
    if (!isOnline) return "You need a connection to resubmit. You can still save.";
    return actions.isBusy && store?.hasQueuedDraft && store.syncState
      ? joinDetails(getSyncLabel(store.syncState), "Stay here to submit")
      : null;
  }

  return (
    <DoubleTapGuard>
      <View collapsable={false} style={actions.isBusy && styles.busy}>
        <ActionBar disabledReason={getStatusLine()}>
          {onAddAnother && (
            <Button
              variant="neutral"
              label="Save and add another"
              isDisabled={isLocked}
              onPress={createHandler((fields) =>
                actions.saveAndContinue(fields, () => onAddAnother(fields)),
              )}
            />
          )}
          <Button
            variant={isResubmitting && isOnline ? "neutral" : "primary"}
            label="Save"
            isDisabled={isLocked}
            onPress={createHandler(actions.saveStore)}
          />
          {isAbsent && (
            <Button
              label="Save as new store"
              onPress={createHandler(() => setConfirmation("newStore"))}
            />
          )}
          {isResubmitting && !isAbsent && (
            <Button
              label="Save and resubmit"
              isDisabled={isLocked || !isOnline || isAddingPhotos}
              onPress={createHandler(resubmitIfChanged)}
            />
          )}
        </ActionBar>
      </View>
      <ConfirmationSheet
        {...UNCHANGED_CONFIRMATION}
        isOpen={confirmation === "unchanged"}
        onConfirm={createHandler(actions.saveAndResubmit)}
        onClose={closeConfirmation}
      />
      <SaveAsNewStoreSheet
        isOpen={confirmation === "newStore"}
        code={lockCode}
        onConfirm={createHandler(actions.saveAsNewStore)}
        onClose={closeConfirmation}
      />
      <StoreChangedSheet {...actions} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ busy: { pointerEvents: "none" } });
