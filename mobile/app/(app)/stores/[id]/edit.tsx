import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StoreFormGuard } from "../../../../src/components/store-form/StoreFormGuard";
import { EditStoreForm } from "../../../../src/components/store-form/EditStoreForm";

export default function EditStoreScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StoreFormGuard key={id} storeId={id}>
      <EditStoreForm storeId={id} />
    </StoreFormGuard>
  );
}
