import { memo, type ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { joinDetails } from "../../lib/format-text";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { getStoreNote } from "./store-note";
import { StoreChips } from "./StoreChips";

export const UNSEEN_CHANGE_LABEL = "Status changed";

interface StoreRowProps {
  /** A plain `StoreSummary` is sufficient. */
  store: StoreListItem;
  isOwnerShown?: boolean;
  isHighlighted?: boolean;
  /** If defined, the row is a check box. */
  isChecked?: boolean;
  /** The row is memoised, so both callbacks should keep their identity. */
  onPress: (storeId: string) => void;
  onLongPress?: (storeId: string) => void;
}

export const StoreRow = memo(function StoreRow({
  store,
  isOwnerShown = false,
  isHighlighted,
  isChecked,
  onPress,
  onLongPress,
}: StoreRowProps): ReactElement {
  const { id, name } = store;
  const note = getStoreNote(store, useNow());
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(isOwnerShown && store.ownerName, store.district)}
      note={note?.text}
      noteColor={note?.color}
      leading={
        <Avatar id={id} name={name} imagePath={store.coverPhotoPath} isChecked={isChecked} />
      }
      chips={<StoreChips store={store} />}
      dotLabel={store.hasUnseenChange ? UNSEEN_CHANGE_LABEL : undefined}
      highlight={isHighlighted ? "changed" : undefined}
      isChecked={isChecked}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
    />
  );
});
