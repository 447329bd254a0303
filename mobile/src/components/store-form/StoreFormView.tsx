import { getAllowedActions, getDeletionError, type StoreFields } from "@awning/contract";
import { type ReactElement, type ReactNode, useState } from "react";
import type { FieldErrors } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useSubmissionNote } from "../../hooks/drafts/useSubmissionNote";
import { useDuplicateWarnings } from "../../hooks/store-form/useDuplicateWarnings";
import { useFormInput } from "../../hooks/store-form/useFormInput";
import { useStoreEditor } from "../../hooks/store-form/useStoreEditor";
import { useStoreForm } from "../../hooks/store-form/useStoreForm";
import { useStoreFormActions } from "../../hooks/store-form/useStoreFormActions";
import { useSubmissionNoteForm } from "../../hooks/submission/useSubmissionNoteForm";
import { useFieldScroll } from "../../hooks/ui/useFieldScroll";
import { useProfile } from "../../hooks/useProfile";
import { playHaptic } from "../../lib/haptics";
import { findWarningMessage } from "../../lib/stores/duplicate-warnings";
import { type FlagTarget, listFlagItems } from "../../lib/stores/flags";
import { findLatestApplication } from "../../lib/stores/history";
import { createDraftHeader } from "../../sync/drafts/draft-schemas";
import type { StoreFormValues } from "../../sync/drafts/local-drafts";
import { createLocalStore, type StoreView } from "../../sync/drafts/store-view";
import { SPACING } from "../../theme/dimensions";
import { SubmissionNoteField } from "../submission/SubmissionNoteField";
import { InertView } from "../ui/InertView";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { ConfigNotice } from "./ConfigNotice";
import { DeleteStoreButton } from "./DeleteStoreButton";
import { DuplicateNotice } from "./DuplicateNotice";
import { FORM_FIELD_NAMES } from "./field-inputs";
import { FormPhotos } from "./FormPhotos";
import { PinnedReason } from "./PinnedReason";
import { StoreFormActionBar } from "./StoreFormActionBar";
import { StoreFormFields } from "./StoreFormFields";
import { UnsavedInputGuard } from "./UnsavedInputGuard";

interface StoreFormViewProps {
  /** Must also be the element's `key`. */
  storeId: string;
  /** Null for a new store. */
  store: StoreView | null;
  presetValues?: Partial<StoreFormValues>;
  /** Why the store cannot be saved now. */
  lockCode?: string | null;
  /** Enables "Save and add another". */
  onAddAnother?: (savedFields: StoreFields) => void;
  /** Shown above the form. */
  children?: ReactNode;
}

export function StoreFormView({
  storeId,
  store: savedStore,
  presetValues,
  lockCode = null,
  onAddAnother,
  children,
}: StoreFormViewProps): ReactElement {
  const profile = useProfile();
  const [emptyStore] = useState(() =>
    createLocalStore(createDraftHeader(storeId), undefined, profile),
  );
  const store = savedStore ?? emptyStore;
  const editor = useStoreEditor(storeId, savedStore, presetValues);
  const form = useStoreForm(editor, savedStore);
  const input = useFormInput(form, editor.photoPaths);
  const { savedNote, autosaveNote } = useSubmissionNote(store);
  const noteForm = useSubmissionNoteForm(savedNote, autosaveNote);
  const { warnings, checkSavedFields } = useDuplicateWarnings(store, input, lockCode === null);
  const actions = useStoreFormActions(store, editor, checkSavedFields);
  const { setScrollView, setContentView, setFieldView, scrollToField } = useFieldScroll<
    FlagTarget | "note"
  >();
  const [isResubmitting] = useState(() => getAllowedActions(store).includes("editAndResubmit"));
  const editTitle = isResubmitting ? "Edit and resubmit" : "Edit store";
  const application = isResubmitting ? findLatestApplication(store) : undefined;
  const flagItems = application ? listFlagItems(application, input) : [];

  function showFirstError(errors: FieldErrors): void {
    const fieldName = [...FORM_FIELD_NAMES, "note" as const].find((name) => errors[name]);
    if (fieldName) scrollToField(fieldName);
    playHaptic("error");
  }

  function showFlaggedItem(target: FlagTarget): void {
    if (target !== "photoPaths") form.setFocus(target);
    scrollToField(target);
  }

  const header = (
    <>
      <ScreenHeader title={savedStore ? editTitle : "New store"} />
      {isResubmitting && <PinnedReason {...{ store, flagItems }} onSelectFlag={showFlaggedItem} />}
    </>
  );
  const footer = (
    <StoreFormActionBar
      {...{ store, form, noteForm, actions, flagItems, warnings, isResubmitting, onAddAnother }}
      isAddingPhotos={editor.isAddingPhotos}
      lockCode={actions.isBusy ? null : lockCode}
      onInvalid={showFirstError}
    />
  );

  return (
    <ScrollScreen {...{ header, footer }} scrollRef={setScrollView} contentRef={setContentView}>
      <InertView isInert={actions.isBusy} style={[styles.content, actions.isBusy && styles.busy]}>
        {children}
        <ConfigNotice />
        <FormPhotos
          ref={(view) => setFieldView("photoPaths", view)}
          editor={editor}
          flaggedPaths={application?.flaggedPhotoPaths}
        />
        <DuplicateNotice message={findWarningMessage(warnings, "photoPaths")} />
        <StoreFormFields
          {...{ form, input, warnings, setFieldView, scrollToField }}
          submittedFields={isResubmitting ? (application?.snapshot ?? store) : undefined}
          flaggedFields={application?.flaggedFields}
          syncState={store.syncState}
        />
        {isResubmitting && (
          <View ref={(view) => setFieldView("note", view)} collapsable={false}>
            <SubmissionNoteField form={noteForm} />
          </View>
        )}
        {savedStore && !lockCode && !getDeletionError(store) && (
          <DeleteStoreButton storeName={store.name} onDelete={actions.deleteStore} />
        )}
      </InertView>
      <UnsavedInputGuard {...{ storeId, form, editor }} isEnabled={!actions.isBusy} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  busy: { pointerEvents: "none" },
});
