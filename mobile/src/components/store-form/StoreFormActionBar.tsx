import type { StoreFields } from "@awning/contract";
import { type ReactElement, useState } from "react";
import type { FieldErrors } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { isStoreAbsent } from "../../hooks/drafts/useFailureCode";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import type { StoreFormActions } from "../../hooks/store-form/useStoreFormActions";
import type { SubmissionNoteForm } from "../../hooks/submission/useSubmissionNoteForm";
import { formatCount, joinDetails } from "../../lib/format-text";
import { type DuplicateWarning, summarizeWarnings } from "../../lib/stores/duplicate-warnings";
import type { FlagItem } from "../../lib/stores/flags";
import type { StoreView } from "../../sync/drafts/store-view";
import { getLockMessage } from "../drafts/failure-messages";
import { SaveAsNewStoreSheet } from "../drafts/SaveAsNewStoreSheet";
import { getSyncLabel } from "../drafts/sync-labels";
import { StoreChangedSheet } from "../store-detail/StoreChangedSheet";
import { SubmitConfirmationSheet } from "../submission/SubmitConfirmationSheet";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";

function formatFlagProgress(items: readonly FlagItem[]): string | null {
  if (items.length === 0) return null;
  const changedCount = items.filter((item) => item.isChanged).length;
  return `${changedCount} of ${formatCount(items.length, "marked item")} changed`;
}

interface StoreFormActionBarProps {
  store: StoreView;
  form: StoreForm;
  noteForm: SubmissionNoteForm;
  actions: StoreFormActions;
  flagItems: readonly FlagItem[];
  warnings: readonly DuplicateWarning[];
  isAddingPhotos: boolean;
  isResubmitting: boolean;
  /** Why the store cannot be saved now. */
  lockCode: string | null;
  onInvalid: (errors: FieldErrors) => void;
  onAddAnother?: (savedFields: StoreFields) => void;
}

export function StoreFormActionBar({
  store,
  form,
  noteForm,
  actions,
  flagItems,
  warnings,
  isAddingPhotos,
  isResubmitting,
  lockCode,
  onInvalid,
  onAddAnother,
}: StoreFormActionBarProps): ReactElement {
  const isOnline = useIsOnline();
  const { confirmation } = actions;
  const [isConfirmingNewStore, setIsConfirmingNewStore] = useState(false);
  const isLocked = lockCode !== null;
  const isAbsent = isStoreAbsent(lockCode);

  function createHandler(onValid: (fields: StoreFields) => unknown): () => Promise<unknown> {
    return () => form.handleSubmit((fields) => onValid(fields), onInvalid)();
  }

  function resubmitWithNote(fields: StoreFields): Promise<unknown> {
    return noteForm.handleSubmit(({ note }) => actions.saveAndResubmit(fields, note), onInvalid)();
  }

  function getStatusLine(): string | null {
    if (lockCode) return `${getLockMessage(lockCode)} What you entered stays on this phone.`;
    if (!isResubmitting) return null;
    if (!isOnline) return "You need a connection to resubmit. You can still save.";
    return actions.isBusy && store.hasQueuedDraft && store.syncState
      ? joinDetails(getSyncLabel(store.syncState), "Stay here to submit")
      : formatFlagProgress(flagItems);
  }

  return (
    <DoubleTapGuard>
      <View collapsable={false} style={actions.isBusy && styles.busy}>
        <ActionBar warning={summarizeWarnings(warnings)} disabledReason={getStatusLine()}>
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
              onPress={createHandler(() => setIsConfirmingNewStore(true))}
            />
          )}
          {isResubmitting && !isAbsent && (
            <Button
              label="Save and resubmit"
              isDisabled={isLocked || !isOnline || isAddingPhotos}
              onPress={createHandler(resubmitWithNote)}
            />
          )}
        </ActionBar>
      </View>
      {confirmation && (
        <SubmitConfirmationSheet
          concerns={confirmation.concerns}
          initialNote={noteForm.getValues("note") ?? ""}
          onNoteChange={(note) => noteForm.setValue("note", note)}
          onConfirm={(note) => actions.submitStore({ note, shownStore: confirmation.store })}
          onClose={actions.closeConfirmation}
        />
      )}
      <SaveAsNewStoreSheet
        isOpen={isConfirmingNewStore}
        code={lockCode}
        onConfirm={createHandler(actions.saveAsNewStore)}
        onClose={() => setIsConfirmingNewStore(false)}
      />
      <StoreChangedSheet {...actions} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ busy: { pointerEvents: "none" } });
