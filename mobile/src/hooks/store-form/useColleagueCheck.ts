import {
  phoneSchema,
  type MatchedField,
  type StoreFields,
  type StoreSnapshot,
} from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { checkDuplicates, getDuplicateCheckQueryOptions } from "../../api/duplicates";
import { createErrorReporter } from "../../lib/error-reporting";
import { getMatchKeys } from "../../lib/stores/own-duplicates";
import { formatColleagueMatch } from "../../lib/stores/submission-concerns";
import { showToast } from "../../state/toast";
import type { StoreView } from "../../sync/drafts/store-view";
import { useDebouncedValue } from "../ui/useDebouncedValue";
import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";

/** Keeps even the slowest typing below the server's rate limit. */
const CHECK_DELAY_MS = 600;

interface CheckResult {
  snapshot: StoreSnapshot;
  matchedFields: MatchedField[];
}

export interface ColleagueCheck {
  /** The form's values that a colleague's store is known to have. */
  matchedFields: MatchedField[];
  /** Checks values that were saved before their check ended, and shows a match in a toast. */
  checkSavedFields: (fields: StoreFields) => void;
}

/** Empties values that cannot match yet, so that typing them sends no request. */
function clearIncompleteValues(fields: StoreFields): StoreFields {
  return {
    ...fields,
    ...(!(fields.name && fields.address) && { name: "", address: "" }),
    contactPhone: phoneSchema.safeParse(fields.contactPhone).data ?? "",
  };
}

/** Returns the fields that can match, grouped by whether `result` covers their current value. */
function partitionFields(
  fields: StoreFields,
  result: CheckResult | undefined,
): Record<"checkedFields" | "uncheckedFields", MatchedField[]> {
  const checkedFields: MatchedField[] = [];
  const uncheckedFields: MatchedField[] = [];
  for (const [key, keyFields] of getMatchKeys(fields)) {
    const isChecked = result && getMatchKeys(result.snapshot).has(key);
    (isChecked ? checkedFields : uncheckedFields).push(...keyFields);
  }
  return { checkedFields, uncheckedFields };
}

/** The server can compare only the photos that it holds. */
function useUploadedPhotoPaths({ hasQueuedDraft, photoPaths }: StoreView): string[] {
  const [uploadedPaths, setUploadedPaths] = useState<string[]>([]);
  if (!hasQueuedDraft && photoPaths !== uploadedPaths) setUploadedPaths(photoPaths);
  return uploadedPaths;
}

/** Checks a form's input against colleagues' stores. A failed check only omits its warning. */
export function useColleagueCheck(
  store: StoreView,
  input: StoreSnapshot,
  isEnabled: boolean,
): ColleagueCheck {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const photoPaths = useUploadedPhotoPaths(store);
  const debouncedInput = useDebouncedValue(input, CHECK_DELAY_MS);
  const snapshot = { ...clearIncompleteValues(debouncedInput), photoPaths };
  const { data } = useQuery({
    ...getDuplicateCheckQueryOptions(apiClient, { ...snapshot, id: store.id }),
    enabled: isEnabled && isOnline && getMatchKeys(snapshot).size + photoPaths.length > 0,
  });
  // The last result stays valid for each value that has not changed since.
  const [result, setResult] = useState<CheckResult>();
  if (data && data !== result?.matchedFields) setResult({ snapshot, matchedFields: data });

  const { checkedFields } = partitionFields(input, result);
  const hasCheckedPhotos = result?.snapshot.photoPaths.every((path) =>
    input.photoPaths.includes(path),
  );

  async function showLateMatches(fields: StoreFields): Promise<void> {
    const { uncheckedFields } = partitionFields(fields, result);
    if (!isOnline || uncheckedFields.length === 0) return;
    const matchedFields = await checkDuplicates(apiClient, fields);
    if (matchedFields.some((field) => uncheckedFields.includes(field)))
      showToast(`Saved. ${formatColleagueMatch(matchedFields)}.`, "warning");
  }

  return {
    matchedFields: (result?.matchedFields ?? []).filter((field) =>
      field === "photoPaths" ? hasCheckedPhotos : checkedFields.includes(field),
    ),
    checkSavedFields(fields) {
      showLateMatches(fields).catch(createErrorReporter("duplicate-check"));
    },
  };
}
