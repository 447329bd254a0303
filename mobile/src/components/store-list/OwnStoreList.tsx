import { parseSearchQuery } from "@awning/contract";
import { useScrollToTop } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import type { DraftEntry } from "../../hooks/drafts/useDraftEntries";
import type { StoreListState } from "../../hooks/store-list/useStoreList";
import { useDebouncedValue } from "../../hooks/ui/useDebouncedValue";
import { useRecycledKeys } from "../../hooks/ui/useRecycledKeys";
import { useScrollReset } from "../../hooks/ui/useScrollReset";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNow } from "../../hooks/useNow";
import { formatShortDateTime } from "../../lib/format-date";
import { convertToServerTime } from "../../lib/server-clock";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { DraftEntryRow } from "../drafts/DraftEntryRow";
import { IsThumbnailLoadingPausedContext } from "../ui/AvatarImage";
import { CardList, type CardListRef, type CardListSection } from "../ui/CardList";
import { StoreRow } from "./StoreRow";

const TYPING_PAUSE_MS = 400;
/** The header, the search field, the chips and the tab bar. */
const CONTROLS_HEIGHT = 224;
/** Two stacked chips and the padding. */
const MIN_ROW_HEIGHT = 72;

type Entry = StoreListItem | DraftEntry;

interface OwnStoreListProps {
  list: StoreListState;
  query: string;
  header: ReactElement;
  footer: ReactElement;
}

/**
 * Lists the work that the server does not have yet, then the other stores. The rows of a half-typed
 * query are short-lived, so only one screen of them is rendered, and they load no thumbnails.
 */
export function OwnStoreList({ list, query, header, footer }: OwnStoreListProps): ReactElement {
  const { stores, draftEntries, liveChangeByStoreId } = list;
  const { syncedAt } = list.ownStores;
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const listRef = useScrollReset<CardListRef<Entry>>(list.criteriaKey);
  useScrollToTop(listRef);
  const searchQuery = useMemo(() => parseSearchQuery(query), [query]);
  const isTyping = useDebouncedValue(searchQuery, TYPING_PAUSE_MS) !== searchQuery;
  const screenRowCount = Math.ceil(
    (useWindowDimensions().height - CONTROLS_HEIGHT) / MIN_ROW_HEIGHT,
  );
  const keyByStoreId = useRecycledKeys(stores, screenRowCount, list.criteriaKey);

  // Search results form one section, so that the best match is the first row.
  const isRanked = searchQuery.words.length > 0;
  const queuedStores = isRanked ? [] : stores.filter((store) => store.hasQueuedDraft);
  const otherStores =
    queuedStores.length > 0 ? stores.filter((store) => !store.hasQueuedDraft) : stores;
  const localEntries = [...queuedStores, ...draftEntries];
  const localSection = { title: "On this phone", detail: localEntries.length, items: localEntries };
  const storeSection: CardListSection<Entry> = {
    title: localEntries.length > 0 || !isOnline ? "Stores" : undefined,
    detail:
      syncedAt === null
        ? undefined
        : `Updated ${formatShortDateTime(convertToServerTime(syncedAt), nowMs)}`,
    items: isTyping ? otherStores.slice(0, screenRowCount) : otherStores,
  };

  function getEntryKey(entry: Entry): string {
    return "id" in entry ? (keyByStoreId.get(entry.id) ?? entry.id) : entry.key;
  }

  function renderRow(entry: Entry): ReactElement {
    if (!("id" in entry)) return <DraftEntryRow entry={entry} />;
    return (
      <StoreRow
        store={entry}
        searchQuery={searchQuery}
        nowMs={nowMs}
        liveChange={liveChangeByStoreId.get(entry.id)}
      />
    );
  }

  return (
    <IsThumbnailLoadingPausedContext value={isTyping}>
      <CardList
        ref={listRef}
        testID="own-store-list"
        sections={isRanked ? [storeSection, localSection] : [localSection, storeSection]}
        getKey={getEntryKey}
        renderRow={renderRow}
        initialNumToRender={screenRowCount}
        onRefresh={list.refreshList}
        onScroll={list.handleScroll}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </IsThumbnailLoadingPausedContext>
  );
}
