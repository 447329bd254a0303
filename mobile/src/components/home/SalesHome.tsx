import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOwnStores } from "../../hooks/store-list/useOwnStores";
import { useScaledWidth } from "../../hooks/ui/useScaledWidth";
import { openNewStoreForm } from "../../lib/stores/navigation";
import { SPACING } from "../../theme/dimensions";
import { BATCH_SUBMISSION_PROMPT } from "../submission/submission-text";
import { SubmitStoresAction } from "../submission/SubmitStoresAction";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { DisabledReason } from "../ui/DisabledReason";
import { DraftSummaryCard } from "./DraftSummaryCard";
import { HomeTiles } from "./HomeTiles";
import { SalesSummary } from "./SalesSummary";
import { StoreSections } from "./StoreSections";

/** Below this scaled width, a second icon would make the two buttons wrap. */
const MIN_WIDTH_FOR_SUBMIT_ICON = 350;

/** Home's content for a user who can own stores. */
export function SalesHome(): ReactElement {
  const ownStores = useOwnStores();
  const submitIcon = useScaledWidth() < MIN_WIDTH_FOR_SUBMIT_ICON ? undefined : "send";
  return (
    <>
      <SalesSummary ownStores={ownStores} />
      <SubmitStoresAction stores={ownStores.stores}>
        {(submitAction) => (
          <View style={styles.actions}>
            <ButtonRow>
              <Button icon="plus" label="New store" onPress={openNewStoreForm} />
              {submitAction && <Button {...submitAction} variant="neutral" icon={submitIcon} />}
            </ButtonRow>
            {submitAction?.isDisabled && (
              <DisabledReason>{BATCH_SUBMISSION_PROMPT.disabledReason}</DisabledReason>
            )}
          </View>
        )}
      </SubmitStoresAction>
      <HomeTiles />
      <DraftSummaryCard stores={ownStores.stores} />
      {ownStores.isLoaded && <StoreSections stores={ownStores.stores} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
