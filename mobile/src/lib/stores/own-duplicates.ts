import type { MatchedField, StoreFields, StoreSummary } from "@awning/contract";
import { normalizeTerm } from "./normalize-term";

const MIN_MATCHED_LICENCE_LENGTH = 6;

/** Another store of the same user. */
export interface OwnDuplicate {
  storeName: string;
  matchedFields: MatchedField[];
}

export type OwnDuplicateFinder = (store: StoreFields & { id: string }) => OwnDuplicate | null;

/** Two stores match if they share a key. The strongest key is first. */
type MatchKeys = Map<string, MatchedField[]>;

const matchKeysByStore = new WeakMap<StoreFields, MatchKeys>();

/** Follows the SQL function `build_match_keys`, for a check without a request. */
function buildMatchKeys(fields: StoreFields): MatchKeys {
  const keys: MatchKeys = new Map();
  const licenceNo = normalizeTerm(fields.licenceNo ?? "");
  const name = normalizeTerm(fields.name);
  const address = normalizeTerm(fields.address);
  if (licenceNo.length >= MIN_MATCHED_LICENCE_LENGTH)
    keys.set(`licenceNo:${licenceNo}`, ["licenceNo"]);
  if (name && address) keys.set(`name:${name} ${address}`, ["name", "address"]);
  if (fields.contactPhone) keys.set(`contactPhone:${fields.contactPhone}`, ["contactPhone"]);
  return keys;
}

export function getMatchKeys(fields: StoreFields): MatchKeys {
  const keys = matchKeysByStore.get(fields) ?? buildMatchKeys(fields);
  matchKeysByStore.set(fields, keys);
  return keys;
}

/**
 * An approver sees every match with a store that was submitted or imported. Any other store counts
 * only if it may be the same shop entered twice, so a chain's new branches can share a phone.
 */
function isRelevantMatch(store: StoreSummary, matchedFields: MatchedField[]): boolean {
  if (store.latestApplication || store.hasApprovedSnapshot) return true;
  return !store.isArchived && !matchedFields.includes("contactPhone");
}

/** Indexes `stores`. The result returns a store's strongest match in constant time. */
export function createOwnDuplicateFinder(stores: Iterable<StoreSummary>): OwnDuplicateFinder {
  const storesByKey = new Map<string, StoreSummary[]>();
  for (const store of stores) {
    for (const [key, matchedFields] of getMatchKeys(store)) {
      if (!isRelevantMatch(store, matchedFields)) continue;
      const matches = storesByKey.get(key) ?? [];
      matches.push(store);
      storesByKey.set(key, matches);
    }
  }

  return (store) => {
    const keys = [...getMatchKeys(store)];
    const [match] = keys.flatMap(
      ([key]) => storesByKey.get(key)?.find(({ id }) => id !== store.id) ?? [],
    );
    if (!match) return null;
    return {
      storeName: match.name,
      matchedFields: keys.flatMap(([key]) => getMatchKeys(match).get(key) ?? []),
    };
  };
}
