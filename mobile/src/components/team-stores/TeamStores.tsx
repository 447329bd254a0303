import { MAX_SEARCH_QUERY_LENGTH, MAX_TRANSFER_STORE_COUNT, normalizeText } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useDebouncedValue } from "../../hooks/ui/useDebouncedValue";
import { useIsKeyboardVisible } from "../../hooks/ui/useIsKeyboardVisible";
import { useConfig } from "../../hooks/useConfig";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useStoreSelection } from "../../hooks/team-stores/useStoreSelection";
import { useTeamStoreCounts } from "../../hooks/team-stores/useTeamStoreCounts";
import { useTeamStores } from "../../hooks/team-stores/useTeamStores";
import { EMPTY_STORE_FILTER, STAGE_GROUPS } from "../../lib/stores/filter";
import { FieldFilters } from "../store-list/FieldFilters";
import { StatusFilterChips } from "../store-list/StatusFilterChips";
import { StoreFilterButton } from "../store-list/StoreFilterButton";
import { InlineNotice } from "../ui/InlineNotice";
import { Screen } from "../ui/Screen";
import { ScreenBlock } from "../ui/ScreenBlock";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SearchField } from "../ui/SearchField";
import { TextButton } from "../ui/TextButton";
import { MemberSelector } from "./MemberSelector";
import { TeamStoreList } from "./TeamStoreList";
import { TeamStoresEmptyState } from "./TeamStoresEmptyState";
import { TransferBar } from "./TransferBar";

const SEARCH_DEBOUNCE_MS = 300;

function createSearchQuery(searchText: string): string {
  return Array.from(normalizeText(searchText)).slice(0, MAX_SEARCH_QUERY_LENGTH).join("");
}

export function TeamStores(): ReactElement {
  const isOnline = useIsOnline();
  const { data: config } = useConfig();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [ownerId, setOwnerId] = useState("");
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState(EMPTY_STORE_FILTER);
  const query = createSearchQuery(searchText);
  const criteria = { ownerId, query: useDebouncedValue(query, SEARCH_DEBOUNCE_MS), filter };
  const result = useTeamStores(criteria);
  const counts = useTeamStoreCounts(criteria, result.lastChangeTimeMs);
  const filterProps = { groups: STAGE_GROUPS, filter, counts, onChange: setFilter };
  const { selection, resetSelection, endSelection, toggleStore, deselectStores, selectAllStores } =
    useStoreSelection();

  function clearFilters(): void {
    setSearchText("");
    setFilter(EMPTY_STORE_FILTER);
  }

  const actions = (
    <>
      {selection ? (
        <TextButton
          isInHeader
          label="Select all"
          isDisabled={!isOnline}
          onPress={() => selectAllStores({ ...criteria, query })}
        />
      ) : (
        <TextButton
          isInHeader
          label="Select"
          isDisabled={counts?.matchCount === 0}
          onPress={resetSelection}
        />
      )}
      <StoreFilterButton {...filterProps}>
        <FieldFilters
          getValues={(fieldName) =>
            fieldName === "district" ? config?.districts : config?.categories
          }
          filter={filter}
          onChange={setFilter}
        />
      </StoreFilterButton>
    </>
  );
  const header = selection ? (
    <ScreenHeader
      variant="close"
      title={`${selection.stores.length} selected`}
      actions={actions}
      onBack={endSelection}
    />
  ) : (
    <ScreenHeader title="Team Stores" actions={actions} />
  );
  return (
    <Screen
      header={header}
      footer={
        selection && (
          <TransferBar
            stores={selection.stores}
            onDeselect={deselectStores}
            onEndSelection={endSelection}
          />
        )
      }
    >
      <ScreenBlock>
        {/* With the keyboard open, a small phone would have no room left for results. */}
        {!isKeyboardVisible && <MemberSelector value={ownerId} onChange={setOwnerId} />}
        <SearchField
          label="Search team stores"
          placeholder="Name, contact, phone or address"
          value={searchText}
          onChangeText={setSearchText}
        />
        <StatusFilterChips {...filterProps} />
        {selection?.isTruncated && (
          <InlineNotice
            icon="info"
            message={`Only the first ${MAX_TRANSFER_STORE_COUNT} are selected. Transfer them, then select the rest.`}
          />
        )}
      </ScreenBlock>
      <TeamStoreList
        criteria={criteria}
        result={result}
        selectedStores={selection?.stores}
        onToggle={toggleStore}
        emptyState={<TeamStoresEmptyState criteria={criteria} onClearFilters={clearFilters} />}
      />
    </Screen>
  );
}
