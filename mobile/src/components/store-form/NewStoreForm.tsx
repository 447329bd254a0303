import type { StoreFields } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useFormLockCode } from "../../hooks/drafts/useFailureCode";
import { useLocalDrafts } from "../../hooks/drafts/useLocalDrafts";
import { createId } from "../../lib/create-id";
import { showToast } from "../../state/toast";
import type { LocalDraft } from "../../sync/drafts/draft-schemas";
import { getFormValues, type StoreFormValues } from "../../sync/drafts/local-drafts";
import { InlineNotice } from "../ui/InlineNotice";
import { TextButton } from "../ui/TextButton";
import { StoreFormView } from "./StoreFormView";

interface FormTarget {
  storeId: string;
  presetValues?: Partial<StoreFormValues>;
  /** Another unfinished form, which the user may have meant to continue. */
  suggestedDraft?: LocalDraft;
}

/** Resumes the unfinished form `draftId`, or starts an empty one if there is no such form. */
export function NewStoreForm({ draftId }: { draftId?: string }): ReactElement {
  const localDrafts = useLocalDrafts();
  const [{ storeId, presetValues, suggestedDraft }, setTarget] = useState<FormTarget>(() => {
    const newStoreDrafts = localDrafts.filter((draft) => draft.isNewStore);
    const resumedDraft = newStoreDrafts.find((draft) => draft.storeId === draftId);
    return resumedDraft
      ? { storeId: resumedDraft.storeId }
      : { storeId: createId(), suggestedDraft: newStoreDrafts[0] };
  });
  const lockCode = useFormLockCode(storeId, true);

  function startNextStore({ name, district }: StoreFields): void {
    showToast(`Saved ${name}`);
    setTarget({ storeId: createId(), presetValues: { district } });
  }

  return (
    <StoreFormView
      key={storeId}
      storeId={storeId}
      store={null}
      lockCode={lockCode}
      presetValues={presetValues}
      onAddAnother={startNextStore}
    >
      {suggestedDraft && (
        <InlineNotice
          icon="edit-2"
          message={`You didn't finish ${getFormValues({}, suggestedDraft.fieldChanges).name.trim() || "your last store"}.`}
        >
          <TextButton
            label="Continue that store"
            onPress={() => setTarget({ storeId: suggestedDraft.storeId })}
          />
        </InlineNotice>
      )}
    </StoreFormView>
  );
}
