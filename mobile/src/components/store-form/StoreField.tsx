import {
  normalizePhone,
  PHONE_DIGIT_COUNT,
  storeFieldsInputSchema,
  STORE_FIELD_LABELS,
  type StoreFieldName,
  type StoreFields,
} from "@awning/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useConfig } from "../../hooks/useConfig";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import { formatFieldValue } from "../../lib/stores/field-labels";
import type { FieldConflict } from "../../sync/drafts/field-changes";
import { FormSelectField } from "../ui/FormSelectField";
import { FormTextField } from "../ui/FormTextField";

function formatDigitCount(phone: string): string {
  return `${normalizePhone(phone).replace(/\D/g, "").length} of ${PHONE_DIGIT_COUNT}`;
}

// No maxLength: it would cut a pasted value before normalisation removes its separators.
const INPUT_PROPS = {
  name: { autoCapitalize: "words" },
  address: { autoCapitalize: "words" },
  contactPhone: { inputMode: "tel", formatCounter: formatDigitCount },
  contactName: { autoCapitalize: "words" },
  licenceNo: { autoCapitalize: "characters", formatCounter: () => "Optional" },
} as const;

/** Returns "Was: …" unless `text` would be saved as `previousValue`. */
function getChangeHint(
  name: StoreFieldName,
  text: string,
  previousValue: string | null,
): string | null {
  const result = storeFieldsInputSchema.shape[name].safeParse(text);
  const value = result.success ? result.data : text;
  return value === previousValue ? null : `Was: ${formatFieldValue(name, previousValue)}`;
}

interface StoreFieldProps {
  form: StoreForm;
  name: StoreFieldName;
  /** The values to compare the input with. */
  previousFields: StoreFields | null;
  conflict: FieldConflict | undefined;
  onNext?: () => void;
}

export function StoreField({
  form,
  name,
  previousFields,
  conflict,
  onNext,
}: StoreFieldProps): ReactElement {
  const { control } = form;
  const { data: config } = useConfig();
  const text = useWatch({ control, name });
  const hint = conflict
    ? `On another device: ${formatFieldValue(name, conflict.serverValue)}`
    : previousFields && getChangeHint(name, text, previousFields[name]);
  const fieldProps = { control, name, hint, label: STORE_FIELD_LABELS[name] };

  if (name === "category" || name === "district") {
    const options = name === "category" ? config?.categories : config?.districts;
    return <FormSelectField {...fieldProps} options={options ?? []} />;
  }
  // The values are a merchant's, so the user's own autofill entries and dictionary do not apply.
  return (
    <FormTextField
      {...fieldProps}
      {...INPUT_PROPS[name]}
      autoComplete="off"
      autoCorrect={false}
      onNext={onNext}
    />
  );
}
