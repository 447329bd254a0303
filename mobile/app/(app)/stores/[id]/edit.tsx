import { canOwnStores } from "@awning/contract";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RoleGuard } from "../../../../src/components/shell/RoleGuard";
import { EditStoreForm } from "../../../../src/components/store-form/EditStoreForm";

export default function EditStoreScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard isAllowed={canOwnStores}>
      <EditStoreForm key={id} storeId={id} />
    </RoleGuard>
  );
}
