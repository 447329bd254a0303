import { getModificationError } from "@awning/contract";
import type { ReactElement } from "react";
import type { DraftEntry } from "../../hooks/drafts/useDraftEntries";
import { useOwnStores } from "../../hooks/store-list/useOwnStores";
import { LocalDraftRow } from "../store-list/LocalDraftRow";

export function DraftEntryRow({ entry: { draft } }: { entry: DraftEntry }): ReactElement {
  const { stores, isLoaded } = useOwnStores();
  const store = stores.find(({ id }) => id === draft.storeId);
  const isResumable = !draft.base || !isLoaded || (!!store && !getModificationError(store));
  return <LocalDraftRow draft={draft} isResumable={isResumable} />;
}
