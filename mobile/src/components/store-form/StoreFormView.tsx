import {
  getAllowedActions,
  getDeletionError,
  type StoreFieldName,
  type StoreFields,
} from "@awning/contract";
import { type ReactElement, type ReactNode, useState } from "react";
import type { FieldErrors } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useFieldScroll } from "../../hooks/ui/useFieldScroll";
import { useStoreEditor } from "../../hooks/store-form/useStoreEditor";
import { useStoreForm } from "../../hooks/store-form/useStoreForm";
import { useStoreFormActions } from "../../hooks/store-form/useStoreFormActions";
import { playHaptic } from "../../lib/haptics";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreFormValues } from "../../sync/drafts/local-drafts";
import type { StoreView } from "../../sync/drafts/store-view";
import { SPACING } from "../../theme/dimensions";
import { InertView } from "../ui/InertView";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { ConfigNotice } from "./ConfigNotice";
import { DeleteStoreButton } from "./DeleteStoreButton";
import { FormPhotos } from "./FormPhotos";
import { PinnedReason } from "./PinnedReason";
import { StoreFormActionBar } from "./StoreFormActionBar";
import { FORM_FIELD_ORDER, StoreFormFields } from "./StoreFormFields";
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
  store,
  presetValues,
  lockCode = null,
  onAddAnother,
  children,
}: StoreFormViewProps): ReactElement {
  const editor = useStoreEditor(storeId, store, presetValues);
  const form = useStoreForm(editor, store);
  const actions = useStoreFormActions(storeId, editor);
  const { setScrollView, setContentView, setFieldView, scrollToField } =
    useFieldScroll<StoreFieldName>();
  const [isResubmitting] = useState(
    () => store !== null && getAllowedActions(store).includes("editAndResubmit"),
  );
  const editTitle = isResubmitting ? "Edit and resubmit" : "Edit store";
  const previousFields =
    store && isResubmitting ? (findLatestApplication(store)?.snapshot ?? store) : null;

  function showFirstError(errors: FieldErrors<StoreFormValues>): void {
    const fieldName = FORM_FIELD_ORDER.find((name) => errors[name]);
    if (fieldName) scrollToField(fieldName);
    playHaptic("error");
  }

  const header = (
    <>
      <ScreenHeader title={store ? editTitle : "New store"} />
      {store && isResubmitting && <PinnedReason store={store} />}
    </>
  );
  const footer = (
    <StoreFormActionBar
      {...{ store, form, editor, actions, isResubmitting, onAddAnother }}
      lockCode={actions.isBusy ? null : lockCode}
      onInvalid={showFirstError}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer} scrollRef={setScrollView}>
      <View ref={setContentView} collapsable={false}>
        <InertView isInert={actions.isBusy} style={[styles.content, actions.isBusy && styles.busy]}>
          {children}
          <ConfigNotice />
          <FormPhotos editor={editor} />
          <StoreFormFields
            {...{ storeId, form, previousFields, setFieldView }}
            syncState={store?.syncState}
          />
          {store && !lockCode && !getDeletionError(store) && (
            <DeleteStoreButton storeName={store.name} onDelete={actions.deleteStore} />
          )}
        </InertView>
      </View>
      <UnsavedInputGuard {...{ storeId, form, editor }} isEnabled={!actions.isBusy} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  busy: { pointerEvents: "none" },
});
