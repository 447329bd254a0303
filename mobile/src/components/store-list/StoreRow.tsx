import type { SearchQuery } from "@awning/contract";
import { memo, type ReactElement } from "react";
import { usePreloadStore } from "../../hooks/store-detail/usePreloadStore";
import type { LiveChange } from "../../hooks/store-list/useStoreList";
import { openStore } from "../../lib/stores/navigation";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { getStoreNote, getTransferNote, getUpdateDotLabel, UNMATCHED_NOTE } from "./store-note";
import { buildRowText } from "./store-row-text";
import { StoreChips } from "./StoreChips";

/** The row is memoised, so each object and callback should keep its identity. */
interface StoreRowProps {
  /** A plain `StoreSummary` is sufficient. */
  store: StoreListItem;
  /** Its matches are highlighted. */
  searchQuery: SearchQuery;
  nowMs: number;
  /** For a team's list, which names the owner and omits the owner's unseen update. */
  isOwnerShown?: boolean;
  liveChange?: LiveChange;
  /** If defined, the row is a check box. */
  isChecked?: boolean;
  /** Called for a long press, and for a press on a check box. Any other press opens the store. */
  onToggle?: (store: StoreListItem) => void;
}

export const StoreRow = memo(function StoreRow({
  store,
  searchQuery,
  nowMs,
  isOwnerShown = false,
  liveChange,
  isChecked,
  onToggle,
}: StoreRowProps): ReactElement {
  const { id, name } = store;
  const preloadStore = usePreloadStore();
  const { title, subtitle } = buildRowText(store, searchQuery, isOwnerShown);
  const transferNote = isOwnerShown ? null : getTransferNote(store);
  const note =
    liveChange === "unmatched" ? UNMATCHED_NOTE : (getStoreNote(store, nowMs) ?? transferNote);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isTruncated={false}
      note={note?.text}
      noteColor={note?.color}
      leading={
        <Avatar id={id} name={name} imagePath={store.coverPhotoPath} isChecked={isChecked} />
      }
      chips={<StoreChips store={store} />}
      dotLabel={isOwnerShown ? undefined : getUpdateDotLabel(store)}
      highlight={liveChange && "changed"}
      isChecked={isChecked}
      onPress={() => (isChecked === undefined ? openStore(id) : onToggle?.(store))}
      onPressIn={() => preloadStore(id)}
      onLongPress={onToggle && (() => onToggle(store))}
    />
  );
});
