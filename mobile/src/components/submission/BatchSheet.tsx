import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import type { BatchTask, StoreBatch } from "../../hooks/submission/useStoreBatch";
import { SIZES, SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { BottomSheet } from "../ui/BottomSheet";
import { CardList } from "../ui/CardList";
import { PromptRow } from "../ui/PromptRow";
import { type BatchLabels, formatBatchOutcome } from "./batch-labels";
import { BatchFooter } from "./BatchFooter";
import { type BatchItem, BatchRow, isItemSelectable } from "./BatchRow";

/** Fewer rows are as quickly selected one by one. */
const MIN_ROW_COUNT_FOR_SELECT_ALL = 6;

interface BatchSheetProps extends Pick<BatchTask, "processStore"> {
  batch: StoreBatch;
  /** In their state before any choice or result. */
  items: readonly BatchItem[];
  labels: BatchLabels;
  isLoading?: boolean;
}

/** Lets the user select stores, applies `processStore` to each, and shows the results. */
export function BatchSheet({
  batch,
  items,
  labels,
  isLoading = false,
  processStore,
}: BatchSheetProps): ReactElement {
  const { resultByStoreId, isRunning } = batch;
  const [choiceByStoreId, setChoiceByStoreId] = useState(
    () => new Map<string, boolean | undefined>(),
  );
  const setChoices = useCallback((storeIds: string[], isChecked: boolean | undefined) => {
    const entries = storeIds.map((storeId) => [storeId, isChecked] as const);
    setChoiceByStoreId((choices) => new Map([...choices, ...entries]));
  }, []);

  function applyResult(item: BatchItem): BatchItem {
    const result = resultByStoreId.get(item.store.id);
    if (result?.status === "running")
      return { ...item, state: "running", note: `${labels.running}…`, noteColor: "secondary" };
    if (result?.status === "succeeded")
      return { ...item, state: "succeeded", note: labels.succeeded, noteColor: "success" };
    if (!result || !isItemSelectable(item)) return item;
    if (result.status !== "failed") return { ...item, state: "checked" };
    const state = result.isRetryable ? "checked" : "unchecked";
    return { ...item, state, note: result.message, noteColor: "error" };
  }

  function applyChoice(item: BatchItem): BatchItem {
    const isChecked = choiceByStoreId.get(item.store.id);
    if (isChecked === undefined || !isItemSelectable(item)) return item;
    return { ...item, state: isChecked ? "checked" : "unchecked" };
  }

  // After a run the failures come first, in a list that is scrolled back to its start.
  const areFailuresFirst = !isRunning && Boolean(batch.progress?.failedCount);
  const getRank = ({ store }: BatchItem): number =>
    areFailuresFirst && resultByStoreId.get(store.id)?.status === "failed" ? 0 : 1;
  const rows = items
    .map((item) => applyChoice(applyResult(item)))
    .sort((left, right) => getRank(left) - getRank(right));
  const selectableIds = rows.filter(isItemSelectable).map(({ store }) => store.id);
  const checkedStores = rows.flatMap(({ store, state }) => (state === "checked" ? store : []));
  const checkedCount = checkedStores.length;

  function startRun(): Promise<void> {
    // A failed store is checked again only if a retry can succeed.
    setChoices(
      checkedStores.map(({ id }) => id),
      undefined,
    );
    return batch.startRun(checkedStores, {
      processStore,
      formatOutcome: (progress) => formatBatchOutcome(labels, progress),
    });
  }

  const header = (
    <>
      {labels.description ? (
        <AppText color="secondary" style={styles.description}>
          {labels.description}
        </AppText>
      ) : null}
      {!isRunning && selectableIds.length >= MIN_ROW_COUNT_FOR_SELECT_ALL && (
        <PromptRow
          text={`${checkedCount} of ${selectableIds.length} selected`}
          action={{
            label: checkedCount > 0 ? "Deselect all" : "Select all",
            onPress: () => setChoices(selectableIds, checkedCount === 0),
          }}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      isOpen
      hasOwnScrollView
      title={labels.title}
      onClose={batch.closeSheet}
      footer={<BatchFooter {...{ batch, labels, checkedCount, isLoading }} onStart={startRun} />}
    >
      <CardList
        key={String(areFailuresFirst)}
        sections={[{ items: rows }]}
        getKey={({ store }) => store.id}
        renderRow={(item) => <BatchRow {...item} onCheck={isRunning ? undefined : setChoices} />}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  description: { paddingBottom: SPACING.md },
  list: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.xs },
});
