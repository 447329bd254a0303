import { useEffect } from "react";
import { useStore } from "zustand";
import { openStoreForm } from "../../lib/stores/navigation";
import { useUserRuntime } from "../../sync/sync-context";

/** Opens the form that the user was in when the system terminated the app behind the camera. */
export function useReopenInterruptedForm(): void {
  const form = useStore(useUserRuntime().interruptedFormState);
  useEffect(() => {
    if (form) openStoreForm(form.storeId, form.isNewStore);
  }, [form]);
}

interface LostPhoto {
  isPhotoLost: boolean;
  dismissLostPhoto: () => void;
}

/** Tells the reopened form, until it closes, that its photo did not survive the termination. */
export function useLostPhoto(): LostPhoto {
  const { interruptedFormState } = useUserRuntime();
  useEffect(() => () => interruptedFormState.setState(null), [interruptedFormState]);
  return {
    isPhotoLost: useStore(interruptedFormState, (form) => form?.isPhotoLost ?? false),
    dismissLostPhoto: () => interruptedFormState.setState(null),
  };
}
