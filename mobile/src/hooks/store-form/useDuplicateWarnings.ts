import type { StoreSnapshot } from "@awning/contract";
import { type DuplicateWarning, listDuplicateWarnings } from "../../lib/stores/duplicate-warnings";
import type { StoreView } from "../../sync/drafts/store-view";
import { useOwnStores } from "../store-list/useOwnStores";
import { type ColleagueCheck, useColleagueCheck } from "./useColleagueCheck";

interface DuplicateWarnings extends Pick<ColleagueCheck, "checkSavedFields"> {
  warnings: DuplicateWarning[];
}

/** Compares a form's input with the user's other stores and, while online, with colleagues'. */
export function useDuplicateWarnings(
  store: StoreView,
  input: StoreSnapshot,
  isEnabled: boolean,
): DuplicateWarnings {
  const { matchedFields, checkSavedFields } = useColleagueCheck(store, input, isEnabled);
  const otherStores = useOwnStores().stores.filter(({ id }) => id !== store.id);
  return {
    warnings: isEnabled ? listDuplicateWarnings(input, otherStores, matchedFields) : [],
    checkSavedFields,
  };
}
