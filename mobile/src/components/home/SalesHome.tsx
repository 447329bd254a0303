import type { ReactElement } from "react";
import { useOwnStores } from "../../hooks/store-list/useOwnStores";
import { openNewStoreForm } from "../../lib/stores/navigation";
import { Button } from "../ui/Button";
import { HomeTiles } from "./HomeTiles";
import { LocalWorkCard } from "./LocalWorkCard";
import { ResubmissionSection } from "./ResubmissionSection";
import { SalesSummary } from "./SalesSummary";

/** Home's content for a user who can own stores. */
export function SalesHome(): ReactElement {
  const ownStores = useOwnStores();
  return (
    <>
      <SalesSummary ownStores={ownStores} />
      <Button isLarge icon="plus" label="New store" onPress={openNewStoreForm} />
      <HomeTiles />
      <LocalWorkCard stores={ownStores.stores} />
      {ownStores.isLoaded && <ResubmissionSection stores={ownStores.stores} />}
    </>
  );
}
