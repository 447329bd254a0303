import { parseSearchQuery, type StoreSummary } from "@awning/contract";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import type { TeamStoreCriteria } from "../../api/team";
import type { TeamStoresResult } from "../../hooks/team-stores/useTeamStores";
import { useDeferredPrepend } from "../../hooks/ui/useDeferredPrepend";
import { useIsScrolled } from "../../hooks/ui/useIsScrolled";
import { useScrollReset } from "../../hooks/ui/useScrollReset";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNow } from "../../hooks/useNow";
import { loadNextPage } from "../../lib/pagination";
import { SPACING } from "../../theme/dimensions";
import { StoreRow } from "../store-list/StoreRow";
import { CardList, type CardListRef } from "../ui/CardList";
import { InertView } from "../ui/InertView";
import { NextPageButton } from "../ui/NextPageButton";
import { QueryState } from "../ui/QueryState";
import { SkeletonRows } from "../ui/SkeletonRows";
import { Spinner } from "../ui/Spinner";

interface TeamStoreListProps {
  criteria: TeamStoreCriteria;
  result: TeamStoresResult;
  /** Undefined outside selection mode. */
  selectedStores: StoreSummary[] | undefined;
  onToggle: (store: StoreSummary) => void;
  emptyState: ReactElement;
}

/** While new criteria load, the previous rows are dimmed below a spinner and cannot be pressed. */
export function TeamStoreList({
  criteria,
  result: { query, stores, refreshStores },
  selectedStores,
  onToggle,
  emptyState,
}: TeamStoreListProps): ReactElement {
  const nowMs = useNow();
  const isLoading = useIsOnline() && query.isPlaceholderData;
  const searchQuery = useMemo(() => parseSearchQuery(criteria.query), [criteria.query]);
  const criteriaKey = JSON.stringify(criteria);
  const listRef = useScrollReset<CardListRef<StoreSummary>>(criteriaKey);
  const [isScrolled, handleScroll] = useIsScrolled(criteriaKey);
  const shownStores = useDeferredPrepend(stores ?? [], isScrolled);

  function renderRow(store: StoreSummary): ReactElement {
    return (
      <StoreRow
        store={store}
        searchQuery={searchQuery}
        nowMs={nowMs}
        isOwnerShown
        isChecked={selectedStores?.some(({ id }) => id === store.id)}
        onToggle={onToggle}
      />
    );
  }

  const { error, dataUpdatedAt, refetch } = query;
  return (
    <QueryState
      query={{ data: stores, error, dataUpdatedAt, refetch }}
      isEmpty={(items) => items.length === 0}
    >
      {() => (
        <View style={styles.fill}>
          <InertView isInert={isLoading} style={[styles.fill, isLoading && styles.outdated]}>
            <CardList
              ref={listRef}
              sections={[{ items: shownStores }]}
              getKey={({ id }) => id}
              renderRow={renderRow}
              onRefresh={refreshStores}
              onScroll={handleScroll}
              onEndReached={() => void loadNextPage(query)}
              ListFooterComponent={<NextPageButton query={query} />}
              ListEmptyComponent={isLoading ? <SkeletonRows /> : emptyState}
            />
          </InertView>
          {isLoading && (
            <View style={styles.spinner}>
              <Spinner label="Loading stores" />
            </View>
          )}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outdated: { opacity: 0.3, pointerEvents: "none" },
  spinner: { position: "absolute", top: SPACING.xxxl, alignSelf: "center" },
});
