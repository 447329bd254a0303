import type { ReactElement } from "react";
import { OwnStoreList } from "../../../src/components/store-list/OwnStoreList";
import { SortOrderSection } from "../../../src/components/store-list/SortOrderSection";
import { StatusFilterChips } from "../../../src/components/store-list/StatusFilterChips";
import { StoreFilterButton } from "../../../src/components/store-list/StoreFilterButton";
import { StoreListFallback } from "../../../src/components/store-list/StoreListFallback";
import { StoreListNotices } from "../../../src/components/store-list/StoreListNotices";
import { IconButton } from "../../../src/components/ui/IconButton";
import { Screen } from "../../../src/components/ui/Screen";
import { ScreenBlock } from "../../../src/components/ui/ScreenBlock";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { SearchField } from "../../../src/components/ui/SearchField";
import { useStoreCriteria } from "../../../src/hooks/store-list/useStoreCriteria";
import { useStoreList } from "../../../src/hooks/store-list/useStoreList";
import { useDebouncedValue } from "../../../src/hooks/ui/useDebouncedValue";
import type { StoreFilter } from "../../../src/lib/stores/filter";
import { openNewStoreForm } from "../../../src/lib/stores/navigation";

const TYPING_PAUSE_MS = 400;

export default function MyStoresScreen(): ReactElement {
  const [criteria, changeCriteria] = useStoreCriteria();
  const isTyping = useDebouncedValue(criteria.query, TYPING_PAUSE_MS) !== criteria.query;
  const list = useStoreList(criteria);
  const hasControls = !list.isLoaded || !list.isEmpty;
  const filterProps = {
    filter: criteria.filter,
    counts: list.counts,
    onChange: (filter: StoreFilter) => changeCriteria({ filter }),
  };

  const actions = (
    <>
      {hasControls && (
        <StoreFilterButton {...filterProps} resultCount={list.matchCount}>
          <SortOrderSection
            sortOrder={criteria.sortOrder}
            onChange={(sortOrder) => changeCriteria({ sortOrder })}
          />
        </StoreFilterButton>
      )}
      <IconButton icon="plus" label="Add store" onPress={openNewStoreForm} />
    </>
  );
  return (
    <Screen header={<ScreenHeader variant="tab" title="My Stores" actions={actions} />}>
      <ScreenBlock>
        {hasControls && (
          <>
            <SearchField
              label="Search stores"
              placeholder="Name, contact, phone or address"
              value={criteria.query}
              onChangeText={(query) => changeCriteria({ query })}
            />
            <StatusFilterChips {...filterProps} />
          </>
        )}
        <StoreListNotices list={list} />
      </ScreenBlock>
      <OwnStoreList
        isTyping={isTyping}
        list={list}
        footer={<StoreListFallback list={list} criteria={criteria} onChange={changeCriteria} />}
      />
    </Screen>
  );
}
