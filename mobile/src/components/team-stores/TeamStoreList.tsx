import type { StoreSummary } from "@awning/contract";
import type { ReactElement } from "react";
import type { TeamStoreCriteria } from "../../api/team";
import { useTeamStores } from "../../hooks/team-stores/useTeamStores";
import { loadNextPage } from "../../lib/pagination";
import { openStore } from "../../lib/stores/navigation";
import { StoreRow } from "../store-list/StoreRow";
import { CardList } from "../ui/CardList";
import { NextPageButton } from "../ui/NextPageButton";
import { QueryState } from "../ui/QueryState";
import { SkeletonRows } from "../ui/SkeletonRows";
import { useDeferredPrepend } from "../../hooks/ui/useDeferredPrepend";
import { useScrollReset } from "../../hooks/ui/useScrollReset";

interface TeamStoreListProps {
  criteria: TeamStoreCriteria;
  /** Undefined outside selection mode. */
  selectedStores: StoreSummary[] | undefined;
  onToggle: (store: StoreSummary) => void;
  emptyState: ReactElement;
}

export function TeamStoreList({
  criteria,
  selectedStores,
  onToggle,
  emptyState,
}: TeamStoreListProps): ReactElement {
  const { query, stores, refreshStores } = useTeamStores(criteria);
  const criteriaKey = JSON.stringify(criteria);
  const listRef = useScrollReset<StoreSummary>(criteriaKey);
  const { shownItems, handleScroll } = useDeferredPrepend(stores, criteriaKey);

  function renderRow(store: StoreSummary): ReactElement {
    const toggleStore = (): void => onToggle(store);
    return (
      <StoreRow
        store={store}
        isOwnerShown
        isChecked={selectedStores?.some(({ id }) => id === store.id)}
        onPress={selectedStores ? toggleStore : openStore}
        onLongPress={toggleStore}
      />
    );
  }

  return (
    <QueryState query={query} isEmpty={(items) => items.length === 0}>
      {() => (
        <CardList
          ref={listRef}
          sections={[{ items: shownItems }]}
          getKey={({ id }) => id}
          renderRow={renderRow}
          onRefresh={refreshStores}
          onScroll={handleScroll}
          onEndReached={() => void loadNextPage(query)}
          ListFooterComponent={<NextPageButton query={query} />}
          ListEmptyComponent={query.isPlaceholderData ? <SkeletonRows /> : emptyState}
        />
      )}
    </QueryState>
  );
}
