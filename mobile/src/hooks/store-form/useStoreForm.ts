import { type StoreFields, storeFieldsInputSchema } from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { ZodType } from "zod";
import type { StoreFormValues } from "../../sync/drafts/local-drafts";
import type { StoreView } from "../../sync/drafts/store-view";
import type { StoreEditor } from "./useStoreEditor";

export type StoreForm = UseFormReturn<StoreFormValues, unknown, StoreFields>;

// A form holds an empty licence number as "", where the API also accepts null.
const storeFormSchema = storeFieldsInputSchema as ZodType<StoreFields, StoreFormValues>;

/**
 * Validates with the contract's schema, and autosaves every change through `editor`. A field
 * without input follows `store`, so the form shows what Save results in.
 */
export function useStoreForm(
  { initialValues, autosaveValues, applyStoreUpdate }: StoreEditor,
  store: StoreView | null,
): StoreForm {
  const form = useForm({ resolver: zodResolver(storeFormSchema), defaultValues: initialValues });
  const { subscribe, setValue } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => autosaveValues(values) }),
    [subscribe, autosaveValues],
  );
  useEffect(() => {
    if (store) applyStoreUpdate(store, setValue);
  }, [store, applyStoreUpdate, setValue]);
  return form;
}
