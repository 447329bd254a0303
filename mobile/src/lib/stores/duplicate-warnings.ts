import {
  formatMatchedFields,
  type MatchedField,
  type StoreFields,
  type StoreSummary,
} from "@awning/contract";
import { formatCount } from "../format-text";
import { getMatchKeys } from "./own-duplicates";
import { formatColleagueMatch, formatOwnDuplicate } from "./submission-concerns";

/** The values that match together, strongest first, and the one that shows their warning. */
const MATCH_GROUPS: { target: MatchedField; matchedFields: MatchedField[] }[] = [
  { target: "licenceNo", matchedFields: ["licenceNo"] },
  { target: "photoPaths", matchedFields: ["photoPaths"] },
  { target: "address", matchedFields: ["name", "address"] },
  { target: "contactPhone", matchedFields: ["contactPhone"] },
];

/** A form's warning about a value that another store also has. */
export interface DuplicateWarning {
  target: MatchedField;
  matchedFields: MatchedField[];
  message: string;
}

function listMatchingStoreNames(
  fields: StoreFields,
  target: MatchedField,
  stores: readonly StoreSummary[],
): string[] {
  return [...getMatchKeys(fields)]
    .filter(([, matchedFields]) => matchedFields.includes(target))
    .flatMap(([key]) => stores.filter((store) => getMatchKeys(store).has(key)))
    .map((store) => store.name);
}

export function listDuplicateWarnings(
  fields: StoreFields,
  otherOwnStores: readonly StoreSummary[],
  colleagueMatchedFields: readonly MatchedField[],
): DuplicateWarning[] {
  return MATCH_GROUPS.flatMap(({ target, matchedFields }) => {
    const sentences = colleagueMatchedFields.includes(target)
      ? [formatColleagueMatch(matchedFields)]
      : [];
    const [storeName, ...otherNames] = listMatchingStoreNames(fields, target, otherOwnStores);
    if (storeName) {
      const suffix = otherNames.length > 0 ? ` and ${formatCount(otherNames.length, "other")}` : "";
      sentences.push(formatOwnDuplicate({ storeName, matchedFields }) + suffix);
    }
    if (sentences.length === 0) return [];
    return { target, matchedFields, message: `${sentences.join(". ")}. You can still save.` };
  });
}

export function findWarningMessage(
  warnings: readonly DuplicateWarning[],
  target: string,
): string | undefined {
  return warnings.find((warning) => warning.target === target)?.message;
}

export function summarizeWarnings(warnings: readonly DuplicateWarning[]): string | null {
  const matchedFields = warnings.flatMap((warning) => warning.matchedFields);
  return warnings.length > 0 ? `Possible duplicate: ${formatMatchedFields(matchedFields)}` : null;
}
