import type { ReactElement } from "react";
import { useOwnStores } from "../../hooks/store-list/useOwnStores";
import { openNewStoreForm } from "../../lib/stores/navigation";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { DraftSummaryCard } from "./DraftSummaryCard";
import { HomeTiles } from "./HomeTiles";
import { SalesSummary } from "./SalesSummary";
import { StoreSections } from "./StoreSections";

/** Home's content for a user who can own stores. */
export function SalesHome(): ReactElement {
  const ownStores = useOwnStores();
  return (
    <>
      <SalesSummary ownStores={ownStores} />
      <ButtonRow>
        <Button icon="plus" label="New store" onPress={openNewStoreForm} />
      </ButtonRow>
      <HomeTiles />
      <DraftSummaryCard stores={ownStores.stores} />
      {ownStores.isLoaded && <StoreSections stores={ownStores.stores} />}
    </>
  );
}
