import { parseSearchQuery } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDraftEntries } from "../../hooks/drafts/useDraftEntries";
import { useOwnStores } from "../../hooks/store-list/useOwnStores";
import { useNow } from "../../hooks/useNow";
import { SPACING } from "../../theme/dimensions";
import { DraftEntryRow } from "../drafts/DraftEntryRow";
import { getFailureMessage } from "../drafts/failure-messages";
import { StoreRow } from "../store-list/StoreRow";
import { InlineNotice } from "../ui/InlineNotice";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

const EMPTY_QUERY = parseSearchQuery("");

/** Lists the drafts of a user who has lost the sales role, and with it My Stores. */
export function BlockedDraftSection(): ReactElement | null {
  const stores = useOwnStores().stores.filter((store) => store.hasQueuedDraft);
  const entries = useDraftEntries();
  const nowMs = useNow();
  const draftCount = stores.length + entries.length;
  if (draftCount === 0) return null;
  return (
    <Section title="On this phone" detail={draftCount}>
      <View style={styles.content}>
        <InlineNotice variant="warning" icon="lock" message={getFailureMessage("ROLE_MISSING")} />
        <RowGroup>
          {stores.map((store) => (
            <StoreRow key={store.id} store={store} searchQuery={EMPTY_QUERY} nowMs={nowMs} />
          ))}
          {entries.map((entry) => (
            <DraftEntryRow key={entry.key} entry={entry} />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
