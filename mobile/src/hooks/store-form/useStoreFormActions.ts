import type { StoreFields } from "@awning/contract";
import { router, useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";
import { getErrorMessage } from "../../api/error-messages";
import { reportError } from "../../lib/error-reporting";
import { playHaptic } from "../../lib/haptics";
import { showToast } from "../../state/toast";
import type { SubmitOptions } from "../../sync/application-actions";
import type { StoreView } from "../../sync/drafts/store-view";
import { openNewStore } from "../drafts/open-new-store";
import { useDraftQueue } from "../drafts/useDraftQueue";
import { useStoreActions, type StoreActions } from "../store-detail/useStoreActions";
import { type SubmissionCheck, useSubmissionCheck } from "../submission/useSubmissionCheck";
import type { StoreEditor } from "./useStoreEditor";

/** New photos cannot be checked ahead of the tap, so their check needs a whole round trip. */
const CHECK_TIMEOUT_MS = 3_000;

export interface StoreFormActions
  extends
    Pick<StoreActions, "blockedSubmission" | "cancelSubmission">,
    Omit<SubmissionCheck, "checkSubmission"> {
  /** True while an action runs, and after it has succeeded. The form must then take no input. */
  isBusy: boolean;
  saveStore: (fields: StoreFields) => Promise<void>;
  saveAndContinue: (fields: StoreFields, onSaved: () => void) => Promise<void>;
  /** Sets `confirmation` instead of submitting if the saved store has a concern. */
  saveAndResubmit: (fields: StoreFields, note: string | null) => Promise<void>;
  /** Submits a store that is already saved. */
  submitStore: (options: SubmitOptions) => Promise<void>;
  saveAsNewStore: (fields: StoreFields) => Promise<void>;
  deleteStore: () => Promise<void>;
}

/** Navigates away from the form. Null keeps the form open. */
type FormExit = (() => void) | null;

/** The ways to finish a store form. Each rejects, and leaves the form open, if storage fails. */
export function useStoreFormActions(
  store: StoreView,
  editor: StoreEditor,
  checkSavedFields: (fields: StoreFields) => void,
): StoreFormActions {
  const storeId = store.id;
  const navigation = useNavigation();
  const draftQueue = useDraftQueue();
  const { submitStore, blockedSubmission, cancelSubmission } = useStoreActions(storeId);
  const { confirmation, checkSubmission, closeConfirmation } = useSubmissionCheck(store, false);
  const [isBusy, setIsBusy] = useState(false);
  const [exit, setExit] = useState<{ leaveForm: () => void }>();
  const openDetail = (): void => router.dismissTo(`/stores/${storeId}`);

  // An effect navigates only with focus, and only after the unsaved-input guard has been disabled.
  useFocusEffect(useCallback(() => exit?.leaveForm(), [exit]));

  async function finishForm(task: () => Promise<FormExit>): Promise<void> {
    Keyboard.dismiss();
    setIsBusy(true);
    const leaveForm = await task().catch((error: unknown) => {
      setIsBusy(false);
      throw error;
    });
    if (leaveForm) setExit({ leaveForm });
    else setIsBusy(false);
  }

  async function saveFields(fields: StoreFields, leaveForm: FormExit): Promise<FormExit> {
    await editor.saveStore(fields);
    playHaptic("success");
    checkSavedFields(fields);
    return leaveForm;
  }

  function submitSavedStore(options: SubmitOptions): Promise<FormExit> {
    return submitStore(options).then(
      (isSubmitted) => (isSubmitted ? openDetail : null),
      (error: unknown) => {
        reportError(error, "resubmission");
        showToast(`Saved. ${getErrorMessage(error)}`, "error");
        return openDetail;
      },
    );
  }

  /** The check follows the upload, because the server can compare only the photos that it holds. */
  async function resubmitStore(fields: StoreFields, note: string | null): Promise<FormExit> {
    const { photoPaths, unloadedPhotoCount } = editor;
    const photoCount = photoPaths.length + unloadedPhotoCount;
    const shownStore = { ...store, ...fields, photoPaths, photoCount };
    await editor.saveStore(fields);
    const outcome = await draftQueue.waitForUpload(storeId);
    if (outcome === "uploaded" && navigation.isFocused()) {
      const request = { store: shownStore, checkTimeoutMs: CHECK_TIMEOUT_MS };
      if (!(await checkSubmission(request))) return null;
      if (navigation.isFocused()) return submitSavedStore({ note, shownStore });
    }
    showToast(`${fields.name} is saved, but not submitted yet.`, "warning");
    return openDetail;
  }

  return {
    isBusy,
    blockedSubmission,
    cancelSubmission,
    confirmation,
    closeConfirmation,
    saveStore: (fields) => finishForm(() => saveFields(fields, openDetail)),
    saveAndContinue: (fields, onSaved) => finishForm(() => saveFields(fields, onSaved)),
    saveAndResubmit: (fields, note) => finishForm(() => resubmitStore(fields, note)),
    submitStore: (options) => finishForm(() => submitSavedStore(options)),
    saveAsNewStore: (fields) =>
      finishForm(async () => {
        const newStoreId = await editor.saveAsNewStore(fields);
        return () => openNewStore(newStoreId);
      }),
    deleteStore: () =>
      finishForm(async () => {
        await editor.deleteStore();
        return () => router.dismissAll();
      }),
  };
}
