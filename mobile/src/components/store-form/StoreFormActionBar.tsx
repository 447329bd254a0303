import { diffSnapshots, type StoreFields } from "@awning/contract";
import { type ReactElement, useState } from "react";
import type { FieldErrors } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import type { StoreFormActions } from "../../hooks/store-form/useStoreFormActions";
import { joinDetails } from "../../lib/format-text";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreFormValues } from "../../sync/drafts/draft-schemas";
import type { StoreView } from "../../sync/drafts/store-view";
import { UNCHANGED_CONFIRMATION } from "../store-detail/submit-confirmation";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";

interface StoreFormActionBarProps {
  store: StoreView | null;
  form: StoreForm;
  actions: StoreFormActions;
  photoPaths: string[];
  isResubmitting: boolean;
  /** Why the store can no longer be saved. */
  lockReason: string | null;
  onInvalid: (errors: FieldErrors<StoreFormValues>) => void;
  onAddAnother?: (savedFields: StoreFields) => void;
}

export function StoreFormActionBar({
  store,
  form,
  actions,
  photoPaths,
  isResubmitting,
  lockReason,
  onInvalid,
  onAddAnother,
}: StoreFormActionBarProps): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLocked = lockReason !== null;

  function createHandler(onValid: (fields: StoreFields) => Promise<void>): () => Promise<unknown> {
    return () => form.handleSubmit(onValid, onInvalid)();
  }

  async function resubmitIfChanged(fields: StoreFields): Promise<void> {
    const application = store && findLatestApplication(store);
    if (application && !diffSnapshots(application.snapshot, { ...fields, photoPaths }))
      setIsConfirming(true);
    else await actions.saveAndResubmit(fields);
  }

  function getStatusLine(): string | null {
    if (lockReason) return `${lockReason} What you entered stays on this phone.`;
    if (!isResubmitting) return null;
    if (!isOnline) return "You need a connection to resubmit. You can still save.";
    return actions.isBusy && store?.hasQueuedDraft
      ? joinDetails(store.syncState?.label, "Stay here to submit")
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
          {isResubmitting && (
            <Button
              label="Save and resubmit"
              isDisabled={isLocked || !isOnline}
              onPress={createHandler(resubmitIfChanged)}
            />
          )}
        </ActionBar>
      </View>
      <ConfirmationSheet
        {...UNCHANGED_CONFIRMATION}
        isOpen={isConfirming}
        onConfirm={createHandler(actions.saveAndResubmit)}
        onClose={() => setIsConfirming(false)}
      />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ busy: { pointerEvents: "none" } });
