import type { StoreFieldName, StoreFields } from "@awning/contract";
import { type ReactElement, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import type { FieldScroll } from "../../hooks/ui/useFieldScroll";
import { type DuplicateWarning, findWarningMessage } from "../../lib/stores/duplicate-warnings";
import { findConflict, type StoreSyncState } from "../../sync/drafts/sync-state";
import { SPACING } from "../../theme/dimensions";
import { DuplicateNotice } from "./DuplicateNotice";
import { FIELD_INPUTS, FORM_FIELD_NAMES } from "./field-inputs";
import { StoreField } from "./StoreField";

/** The narrowest select field, at a font scale of 1, that shows a long word unbroken. */
const MIN_SELECT_WIDTH = 155;

interface StoreFormFieldsProps extends Pick<
  FieldScroll<StoreFieldName>,
  "setFieldView" | "scrollToField"
> {
  form: StoreForm;
  input: StoreFields;
  submittedFields: StoreFields | undefined;
  flaggedFields: readonly StoreFieldName[] | undefined;
  warnings: readonly DuplicateWarning[];
  syncState: StoreSyncState | undefined;
}

export function StoreFormFields({
  form,
  input,
  submittedFields,
  flaggedFields = [],
  warnings,
  syncState,
  setFieldView,
  scrollToField,
}: StoreFormFieldsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const selectStyle = { flexBasis: MIN_SELECT_WIDTH * fontScale };
  const lastFocusedNameRef = useRef<StoreFieldName>(null);

  /** Focusing a select field opens its picker, so one that has a value is skipped. */
  function focusNextField(index: number): void {
    const nextName = FORM_FIELD_NAMES.slice(index + 1).find(
      (name) => !FIELD_INPUTS[name].optionListName || !form.getValues(name),
    );
    if (nextName) form.setFocus(nextName);
  }

  /** The action bar or the keyboard can cover the space below the field that is being edited. */
  function revealWarning(name: StoreFieldName): void {
    if (lastFocusedNameRef.current === name) scrollToField(name);
  }

  return (
    <View style={styles.fields}>
      {FORM_FIELD_NAMES.map((name, index) => (
        <View
          key={name}
          ref={(view) => setFieldView(name, view)}
          collapsable={false}
          style={[styles.field, FIELD_INPUTS[name].optionListName && selectStyle]}
        >
          <StoreField
            form={form}
            name={name}
            value={input[name]}
            submittedValue={submittedFields?.[name]}
            isFlagged={flaggedFields.includes(name)}
            conflict={findConflict(syncState, name)}
            onFocus={() => {
              lastFocusedNameRef.current = name;
            }}
            onNext={index < FORM_FIELD_NAMES.length - 1 ? () => focusNextField(index) : undefined}
          />
          <DuplicateNotice
            message={findWarningMessage(warnings, name)}
            onLayout={() => revealWarning(name)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: 14 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: "100%", gap: SPACING.sm },
});
