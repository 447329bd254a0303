import { STORE_FIELD_LABELS, type StoreFieldName } from "@awning/contract";
import type { ReactElement } from "react";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import { useConfig } from "../../hooks/useConfig";
import { formatFieldValue } from "../../lib/stores/field-labels";
import type { FieldConflict } from "../../sync/drafts/field-changes";
import type { FieldProps } from "../ui/FieldFrame";
import { FormSelectField } from "../ui/FormSelectField";
import { FormTextField } from "../ui/FormTextField";
import { FIELD_INPUTS } from "./field-inputs";

interface FieldState {
  name: StoreFieldName;
  value: string | null;
  /** The value in the returned or rejected application. Undefined without one. */
  submittedValue: string | null | undefined;
  isFlagged: boolean;
  conflict: FieldConflict | undefined;
}

function getHintProps({
  name,
  value,
  submittedValue,
  isFlagged,
  conflict,
}: FieldState): Pick<FieldProps, "hint" | "hintColor"> {
  if (conflict)
    return { hint: `On another device: ${formatFieldValue(name, conflict.serverValue)}` };
  if (submittedValue === undefined || value === submittedValue)
    return isFlagged ? { hint: "Marked by the approver", hintColor: "info" } : {};
  return {
    hint: `Changed. It was ${submittedValue ? formatFieldValue(name, submittedValue) : "empty"}`,
    hintColor: isFlagged ? "success" : undefined,
  };
}

interface StoreFieldProps extends FieldState {
  form: StoreForm;
  onFocus: () => void;
  onNext?: () => void;
}

export function StoreField({ form, onFocus, onNext, ...state }: StoreFieldProps): ReactElement {
  const { data: config } = useConfig();
  const { name } = state;
  const { optionListName, ...inputProps } = FIELD_INPUTS[name];
  const fieldProps = {
    control: form.control,
    name,
    label: STORE_FIELD_LABELS[name],
    isHighlighted: state.isFlagged && state.value === state.submittedValue,
    ...getHintProps(state),
  };

  if (optionListName)
    return <FormSelectField {...fieldProps} options={config?.[optionListName] ?? []} />;
  // The values are a merchant's, so the user's own autofill entries and dictionary do not apply.
  return (
    <FormTextField
      {...fieldProps}
      {...inputProps}
      autoComplete="off"
      autoCorrect={false}
      onFocus={onFocus}
      onNext={onNext}
    />
  );
}
