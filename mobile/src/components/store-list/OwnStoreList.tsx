import { useScrollToTop } from "expo-router";
import type { ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNow } from "../../hooks/useNow";
import type { StoreListState, UnfinishedForm } from "../../hooks/store-list/useStoreList";
import { formatShortDateTime } from "../../lib/format-date";
import { convertToServerTime } from "../../lib/server-clock";
import { openStore } from "../../lib/stores/navigation";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { IsThumbnailLoadingPausedContext } from "../ui/AvatarImage";
import { CardList, type CardListSection } from "../ui/CardList";
import { useDeferredPrepend } from "../../hooks/ui/useDeferredPrepend";
import { useScrollReset } from "../../hooks/ui/useScrollReset";
import { LocalDraftRow } from "./LocalDraftRow";
import { StoreRow } from "./StoreRow";

type Entry = StoreListItem | UnfinishedForm;

/** A store and its unfinished edit share an id. */
function getEntryKey(entry: Entry): string {
  return "id" in entry ? entry.id : `localDraft:${entry.draft.storeId}`;
}

interface OwnStoreListProps {
  list: StoreListState;
  footer: ReactElement;
  /** The rows of a half-typed query are short-lived, so their thumbnails are not loaded. */
  isTyping: boolean;
}

/** Lists the work that the server does not have yet, then the other stores. */
export function OwnStoreList({ list, footer, isTyping }: OwnStoreListProps): ReactElement {
  const { unfinishedForms, highlightedStoreIds, criteriaKey, syncedAt } = list;
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const listRef = useScrollReset<Entry>(criteriaKey);
  useScrollToTop(listRef);
  const { shownItems: stores, handleScroll } = useDeferredPrepend(list.stores, criteriaKey);

  const localEntries = [...stores.filter((store) => store.hasQueuedDraft), ...unfinishedForms];
  const sections: CardListSection<Entry>[] = [
    { title: "On this phone", detail: localEntries.length, items: localEntries },
    {
      title: localEntries.length > 0 || !isOnline ? "Stores" : undefined,
      detail:
        syncedAt === null
          ? undefined
          : `Updated ${formatShortDateTime(convertToServerTime(syncedAt), nowMs)}`,
      items: stores.filter((store) => !store.hasQueuedDraft),
    },
  ];

  function renderRow(entry: Entry): ReactElement {
    if (!("id" in entry)) return <LocalDraftRow {...entry} />;
    return (
      <StoreRow
        store={entry}
        isHighlighted={highlightedStoreIds.has(entry.id)}
        onPress={openStore}
      />
    );
  }

  return (
    <IsThumbnailLoadingPausedContext value={isTyping}>
      <CardList
        ref={listRef}
        testID="own-store-list"
        sections={sections}
        getKey={getEntryKey}
        renderRow={renderRow}
        onRefresh={list.refreshList}
        onScroll={handleScroll}
        ListFooterComponent={footer}
      />
    </IsThumbnailLoadingPausedContext>
  );
}
