import type { StoreSummary } from "@awning/contract";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { MissingStoreDrafts } from "../../../../src/components/drafts/MissingStoreDrafts";
import { MissingStoreState } from "../../../../src/components/store-detail/MissingStoreState";
import { NoteSheet } from "../../../../src/components/store-detail/NoteSheet";
import { StoreDetailView } from "../../../../src/components/store-detail/StoreDetailView";
import { ScreenHeader } from "../../../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../../../src/components/ui/ScrollScreen";
import { useMarkStoreSeen } from "../../../../src/hooks/store-detail/useMarkStoreSeen";
import { useStoreDetail } from "../../../../src/hooks/store-detail/useStoreDetail";

export default function StoreDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store, ...query } = useStoreDetail(id);
  // The sheet has its own copy of the store, so that a transfer cannot discard a half-typed note.
  const [noteStore, setNoteStore] = useState<StoreSummary | null>(null);
  useMarkStoreSeen(id);
  return (
    <>
      {store ? (
        <StoreDetailView key={id} store={store} {...query} onAddNote={() => setNoteStore(store)} />
      ) : (
        <ScrollScreen header={<ScreenHeader title="Store" />}>
          <MissingStoreDrafts storeId={id}>
            <MissingStoreState {...query} />
          </MissingStoreDrafts>
        </ScrollScreen>
      )}
      {noteStore && <NoteSheet store={noteStore} onClose={() => setNoteStore(null)} />}
    </>
  );
}
