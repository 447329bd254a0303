import type { StoreFields } from "@awning/contract";
import { router, useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";
import { getErrorMessage } from "../../api/error-messages";
import { reportError } from "../../lib/error-reporting";
import { playHaptic } from "../../lib/haptics";
import { showToast } from "../../state/toast";
import { useDraftQueue } from "../drafts/useDraftQueue";
import { useStoreActions } from "../store-detail/useStoreActions";
import type { StoreEditor } from "./useStoreEditor";

export interface StoreFormActions {
  /** True while an action runs, and after it has succeeded. The form must then take no input. */
  isBusy: boolean;
  saveStore: (fields: StoreFields) => Promise<void>;
  saveAndContinue: (fields: StoreFields, onSaved: () => void) => Promise<void>;
  saveAndResubmit: (fields: StoreFields) => Promise<void>;
  deleteStore: () => Promise<void>;
}

/** The ways to finish a store form. Each rejects, and leaves the form open, if storage fails. */
export function useStoreFormActions(storeId: string, editor: StoreEditor): StoreFormActions {
  const navigation = useNavigation();
  const draftQueue = useDraftQueue();
  const { submitStore } = useStoreActions(storeId);
  const [isBusy, setIsBusy] = useState(false);
  const [exit, setExit] = useState<{ leaveForm: () => void }>();
  const openDetail = (): void => router.dismissTo(`/stores/${storeId}`);

  // An effect navigates only with focus, and only after the unsaved-input guard has been disabled.
  useFocusEffect(useCallback(() => exit?.leaveForm(), [exit]));

  async function finishForm(task: () => Promise<void>, leaveForm: () => void): Promise<void> {
    Keyboard.dismiss();
    setIsBusy(true);
    await task().catch((error: unknown) => {
      setIsBusy(false);
      throw error;
    });
    setExit({ leaveForm });
  }

  async function saveFields(fields: StoreFields): Promise<void> {
    await editor.saveStore(fields);
    playHaptic("success");
  }

  async function resubmitStore(fields: StoreFields): Promise<void> {
    await editor.saveStore(fields);
    const outcome = await draftQueue.waitForUpload(storeId);
    if (outcome === "uploaded" && navigation.isFocused()) {
      await submitStore().catch((error: unknown) => {
        reportError(error, "resubmission");
        showToast(`Saved. ${getErrorMessage(error)}`, "error");
      });
    } else {
      showToast(`${fields.name} is saved, but not submitted yet.`, "warning");
    }
  }

  return {
    isBusy,
    saveStore: (fields) => finishForm(() => saveFields(fields), openDetail),
    saveAndContinue: (fields, onSaved) => finishForm(() => saveFields(fields), onSaved),
    saveAndResubmit: (fields) => finishForm(() => resubmitStore(fields), openDetail),
    deleteStore: () =>
      finishForm(editor.deleteStore, () => {
        showToast("Store deleted");
        router.dismissAll();
      }),
  };
}
