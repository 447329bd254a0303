import type { StoreFields } from "@awning/contract";
import { useMemo } from "react";
import type { LocalDraft } from "../../sync/drafts/draft-schemas";
import { useLocalDrafts } from "./useLocalDrafts";

/** Work on this phone that no store row shows. */
export interface DraftEntry {
  key: string;
  fields: StoreFields;
  draft: LocalDraft;
}

export function useDraftEntries(): DraftEntry[] {
  const { localDrafts } = useLocalDrafts();
  return useMemo(
    () =>
      localDrafts.map((draft) => ({ key: `form:${draft.storeId}`, fields: draft.values, draft })),
    [localDrafts],
  );
}
