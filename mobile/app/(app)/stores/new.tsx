import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StoreFormGuard } from "../../../src/components/store-form/StoreFormGuard";
import { NewStoreForm } from "../../../src/components/store-form/NewStoreForm";

export default function NewStoreScreen(): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return (
    <StoreFormGuard key={draftId} storeId={draftId}>
      <NewStoreForm draftId={draftId} />
    </StoreFormGuard>
  );
}
