import { areStoreFieldsEqual } from "@awning/contract";
import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useLocalDraft } from "../../hooks/drafts/useLocalDrafts";
import type { StoreEditor } from "../../hooks/store-form/useStoreEditor";
import type { StoreForm } from "../../hooks/store-form/useStoreForm";
import { getFormValues } from "../../sync/drafts/local-drafts";
import { AppText } from "../ui/AppText";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";

interface UnsavedInputGuardProps {
  storeId: string;
  form: StoreForm;
  editor: StoreEditor;
  isEnabled: boolean;
}

/** Asks what to do with unsaved input before any navigation removes the screen. */
export function UnsavedInputGuard({
  storeId,
  form,
  editor: { baselineValues, discardChanges },
  isEnabled,
}: UnsavedInputGuardProps): ReactElement {
  const navigation = useNavigation();
  const localDraft = useLocalDraft(storeId);
  const values = { ...baselineValues, ...useWatch({ control: form.control }) };
  const isAutosaved = areStoreFieldsEqual(
    values,
    getFormValues(baselineValues, localDraft?.fieldChanges),
  );
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const closeSheet = (): void => setBlockedAction(null);

  usePreventRemove(isEnabled && (localDraft !== undefined || !isAutosaved), ({ data }) =>
    setBlockedAction(data.action),
  );

  function leaveScreen(): void {
    closeSheet();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  async function discardInput(): Promise<void> {
    await discardChanges();
    leaveScreen();
  }

  const footer = (
    <ButtonRow>
      <Button variant="destructive" label="Discard" onPress={discardInput} />
      {isAutosaved ? (
        <Button label="Finish later" onPress={leaveScreen} />
      ) : (
        <Button label="Keep editing" onPress={closeSheet} />
      )}
    </ButtonRow>
  );
  return (
    <BottomSheet
      isOpen={blockedAction !== null}
      title="Leave without saving?"
      onClose={closeSheet}
      footer={footer}
    >
      <AppText variant="bodyLarge" color="secondary">
        {isAutosaved
          ? "If you finish later, what you entered stays in My Stores under “On this phone”."
          : "This phone's storage is full, so what you entered will be lost if you leave."}
      </AppText>
    </BottomSheet>
  );
}
