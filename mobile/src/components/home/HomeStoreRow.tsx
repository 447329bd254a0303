import type { StoreSummary } from "@awning/contract";
import type { ReactElement } from "react";
import { usePreloadStore } from "../../hooks/store-detail/usePreloadStore";
import { openStore } from "../../lib/stores/navigation";
import { getReasonNote, getUpdateDotLabel } from "../store-list/store-note";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";

interface HomeStoreRowProps {
  store: StoreSummary;
  subtitle: string | undefined;
  isReasonShown: boolean;
  chip: ReactElement;
}

export function HomeStoreRow({
  store,
  subtitle,
  isReasonShown,
  chip,
}: HomeStoreRowProps): ReactElement {
  const { id, name } = store;
  const preloadStore = usePreloadStore();
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      isTruncated={false}
      note={isReasonShown ? getReasonNote(store)?.text : null}
      leading={<Avatar id={id} name={name} imagePath={store.coverPhotoPath} />}
      chips={chip}
      dotLabel={getUpdateDotLabel(store)}
      onPress={() => openStore(id)}
      onPressIn={() => preloadStore(id)}
    />
  );
}
