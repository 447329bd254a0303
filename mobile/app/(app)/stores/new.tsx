import { canOwnStores } from "@awning/contract";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RoleGuard } from "../../../src/components/shell/RoleGuard";
import { NewStoreForm } from "../../../src/components/store-form/NewStoreForm";

export default function NewStoreScreen(): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return (
    <RoleGuard isAllowed={canOwnStores}>
      <NewStoreForm key={draftId} draftId={draftId} />
    </RoleGuard>
  );
}
