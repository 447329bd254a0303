import type { ReactElement } from "react";
import { StoreDetailPreloader } from "../../../src/components/store-detail/StoreDetailPreloader";
import { FieldFilters } from "../../../src/components/store-list/FieldFilters";
import { GroupPrompt } from "../../../src/components/store-list/GroupPrompt";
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
import { useStoreCounts } from "../../../src/hooks/store-list/useStoreCounts";
import { useStoreCriteria } from "../../../src/hooks/store-list/useStoreCriteria";
import { useStoreList } from "../../../src/hooks/store-list/useStoreList";
import { getSingleGroup, OWN_STORE_GROUPS, type StoreFilter } from "../../../src/lib/stores/filter";
import { openNewStoreForm } from "../../../src/lib/stores/navigation";

export default function MyStoresScreen(): ReactElement {
  const [criteria, changeCriteria] = useStoreCriteria();
  const { query, filter, sortOrder } = criteria;
  const list = useStoreList(criteria);
  const { stores: allStores, isLoaded } = list.ownStores;
  const counts = useStoreCounts(isLoaded ? list.searchResults : undefined, filter);
  const hasControls = !isLoaded || !list.isEmpty;
  const changeFilter = (nextFilter: StoreFilter): void => changeCriteria({ filter: nextFilter });
  const filterProps = { groups: OWN_STORE_GROUPS, filter, counts, onChange: changeFilter };

  const actions = (
    <>
      {hasControls && (
        <StoreFilterButton {...filterProps}>
          <SortOrderSection
            sortOrder={sortOrder}
            onChange={(nextOrder) => changeCriteria({ sortOrder: nextOrder })}
          />
          <FieldFilters
            getValues={(fieldName) => allStores.map((store) => store[fieldName])}
            filter={filter}
            onChange={changeFilter}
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
          <SearchField
            label="Search stores"
            placeholder="Name, contact, phone or address"
            value={query}
            onChangeText={(nextQuery) => changeCriteria({ query: nextQuery })}
          />
        )}
        {hasControls && <StatusFilterChips {...filterProps} />}
        <StoreListNotices list={list} />
      </ScreenBlock>
      <OwnStoreList
        list={list}
        query={query}
        header={<GroupPrompt group={getSingleGroup(filter)} list={list} />}
        footer={<StoreListFallback list={list} criteria={criteria} onChange={changeCriteria} />}
      />
      {isLoaded && <StoreDetailPreloader />}
    </Screen>
  );
}
