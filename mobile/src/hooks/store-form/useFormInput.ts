import {
  STORE_FIELD_NAMES,
  storeFieldsInputSchema,
  type StoreFields,
  type StoreSnapshot,
} from "@awning/contract";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import type { StoreFormValues } from "../../sync/drafts/local-drafts";
import type { StoreForm } from "./useStoreForm";

function normalizeValues(values: Partial<StoreFormValues>): StoreFields {
  return Object.fromEntries(
    STORE_FIELD_NAMES.map((name) => {
      const result = storeFieldsInputSchema.shape[name].safeParse(values[name]);
      return [name, result.success ? result.data : values[name]];
    }),
  ) as StoreFields;
}

/** Returns the form's values as Save would store them. An invalid value stays as it was typed. */
export function useFormInput({ control }: StoreForm, photoPaths: string[]): StoreSnapshot {
  const values = useWatch({ control });
  return useMemo(() => ({ ...normalizeValues(values), photoPaths }), [values, photoPaths]);
}
