import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MissingStoreDrafts } from "../../../../src/components/drafts/MissingStoreDrafts";
import { MissingStoreState } from "../../../../src/components/store-detail/MissingStoreState";
import { StoreDetailView } from "../../../../src/components/store-detail/StoreDetailView";
import { ScreenHeader } from "../../../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../../../src/components/ui/ScrollScreen";
import { useMarkStoreSeen } from "../../../../src/hooks/store-detail/useMarkStoreSeen";
import { useStoreDetail } from "../../../../src/hooks/store-detail/useStoreDetail";

export default function StoreDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store, ...query } = useStoreDetail(id);
  useMarkStoreSeen(id);
  if (store) return <StoreDetailView key={id} store={store} {...query} />;
  return (
    <ScrollScreen header={<ScreenHeader title="Store" />}>
      <MissingStoreDrafts storeId={id}>
        <MissingStoreState {...query} />
      </MissingStoreDrafts>
    </ScrollScreen>
  );
}
