import type { StoreSummary } from "@awning/contract";
import type { ReactElement } from "react";
import { usePreloadStore } from "../../hooks/store-detail/usePreloadStore";
import { openStore } from "../../lib/stores/navigation";
import { getUpdateDotLabel, type StoreRowNote } from "../store-list/store-note";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";

interface HomeStoreRowProps {
  store: StoreSummary;
  subtitle: string | undefined;
  note: StoreRowNote | null;
  chip: ReactElement;
}

export function HomeStoreRow({ store, subtitle, note, chip }: HomeStoreRowProps): ReactElement {
  const { id, name } = store;
  const preloadStore = usePreloadStore();
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      isTruncated={false}
      note={note?.text}
      noteColor={note?.color}
      leading={<Avatar id={id} name={name} imagePath={store.coverPhotoPath} />}
      chips={chip}
      dotLabel={getUpdateDotLabel(store)}
      onPress={() => openStore(id)}
      onPressIn={() => preloadStore(id)}
    />
  );
}
