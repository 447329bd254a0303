import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import {
  EMPTY_STORE_FILTER,
  isStoreFilterPreset,
  STORE_FILTER_PRESETS,
  type StoreFilter,
} from "../../lib/stores/filter";
import type { StoreSortOrder } from "../../lib/stores/sort";

export interface StoreCriteria {
  query: string;
  filter: StoreFilter;
  sortOrder: StoreSortOrder;
  /** The number of links followed. A link to the current filter also starts at the top. */
  linkCount: number;
}

type RouteParams = { filter?: string };

const INITIAL_CRITERIA: StoreCriteria = {
  query: "",
  filter: EMPTY_STORE_FILTER,
  sortOrder: "lastChange",
  linkCount: 0,
};

/** Holds the criteria of My Stores. A link's `filter` parameter replaces the query and the filter. */
export function useStoreCriteria(): [StoreCriteria, (changes: Partial<StoreCriteria>) => void] {
  const navigation = useNavigation<{ setParams: (params: RouteParams) => void }>();
  const preset = useLocalSearchParams<RouteParams>().filter;
  const [criteria, setCriteria] = useState(INITIAL_CRITERIA);
  const [appliedPreset, setAppliedPreset] = useState<string>();

  if (isStoreFilterPreset(preset) && preset !== appliedPreset) {
    setAppliedPreset(preset);
    setCriteria({
      ...criteria,
      query: "",
      filter: STORE_FILTER_PRESETS[preset],
      linkCount: criteria.linkCount + 1,
    });
  } else if (preset === undefined && appliedPreset !== undefined) {
    setAppliedPreset(undefined);
  }

  // Removing the parameter lets the same link apply again after the user has changed the filter.
  useEffect(() => {
    if (appliedPreset !== undefined) navigation.setParams({ filter: undefined });
  }, [navigation, appliedPreset]);

  return [criteria, (changes) => setCriteria((current) => ({ ...current, ...changes }))];
}
