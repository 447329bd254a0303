import type { StoreFieldName, StoreFields } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import type { FieldScroll } from "../../hooks/ui/useFieldScroll";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import { findConflict, type StoreSyncState } from "../../sync/drafts/sync-state";
import { SPACING } from "../../theme/dimensions";
import { DuplicateWarning } from "./DuplicateWarning";
import { StoreField } from "./StoreField";

export const FORM_FIELD_ORDER: readonly StoreFieldName[] = [
  "name",
  "category",
  "district",
  "address",
  "contactPhone",
  "contactName",
  "licenceNo",
];

/** The narrowest select field, at a font scale of 1, that shows a long word unbroken. */
const MIN_SELECT_WIDTH = 155;

interface StoreFormFieldsProps {
  storeId: string;
  form: StoreForm;
  previousFields: StoreFields | null;
  syncState: StoreSyncState | undefined;
  setFieldView: FieldScroll<StoreFieldName>["setFieldView"];
}

export function StoreFormFields({
  storeId,
  form,
  previousFields,
  syncState,
  setFieldView,
}: StoreFormFieldsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const selectStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_SELECT_WIDTH * fontScale };

  /** Focusing a select field opens its picker, so one that has a value is skipped. */
  function focusAfterName(): void {
    const emptyName = (["category", "district"] as const).find((name) => !form.getValues(name));
    form.setFocus(emptyName ?? "address");
  }

  function renderField(
    name: StoreFieldName,
    { style, onNext }: { style?: ViewStyle; onNext?: () => void } = {},
  ): ReactElement {
    return (
      <View ref={(view) => setFieldView(name, view)} collapsable={false} style={style}>
        <StoreField
          {...{ form, name, previousFields, onNext }}
          conflict={findConflict(syncState, name)}
        />
      </View>
    );
  }

  return (
    <View style={styles.fields}>
      {renderField("name", { onNext: focusAfterName })}
      <View style={styles.selectRow}>
        {renderField("category", { style: selectStyle })}
        {renderField("district", { style: selectStyle })}
      </View>
      {renderField("address", { onNext: () => form.setFocus("contactPhone") })}
      {renderField("contactPhone", { onNext: () => form.setFocus("contactName") })}
      <DuplicateWarning storeId={storeId} form={form} name="contactPhone" />
      {renderField("contactName", { onNext: () => form.setFocus("licenceNo") })}
      {renderField("licenceNo")}
      <DuplicateWarning storeId={storeId} form={form} name="licenceNo" />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
  selectRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: 14 },
});
