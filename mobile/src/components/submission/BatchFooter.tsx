import type { ReactElement } from "react";
import { View } from "react-native";
import type { BatchProgress, StoreBatch } from "../../hooks/submission/useStoreBatch";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createThemedStyles } from "../../theme/theme";
import { Button } from "../ui/Button";
import { DisabledReason } from "../ui/DisabledReason";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { InlineNotice } from "../ui/InlineNotice";
import { type BatchLabels, formatBatchOutcome } from "./batch-labels";

function RunProgress({
  label,
  progress,
}: {
  label: string;
  progress: BatchProgress;
}): ReactElement {
  const styles = useStyles();
  const { totalCount } = progress;
  const finishedCount = progress.succeededCount + progress.failedCount;
  return (
    <>
      <DisabledReason>
        {`${label} ${Math.min(finishedCount + 1, totalCount)} of ${totalCount}…`}
      </DisabledReason>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={finishedCount}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * finishedCount) / totalCount}%` }]} />
      </View>
    </>
  );
}

interface BatchFooterProps {
  batch: StoreBatch;
  labels: BatchLabels;
  checkedCount: number;
  isLoading: boolean;
  onStart: () => Promise<void>;
}

export function BatchFooter({
  batch: { isRunning, progress, stopRun },
  labels,
  checkedCount,
  isLoading,
  onStart,
}: BatchFooterProps): ReactElement {
  const isOnline = useIsOnline();
  if (isRunning && progress) {
    return (
      <>
        <RunProgress label={labels.running} progress={progress} />
        <DoubleTapGuard key="stop">
          <Button variant="neutral" label="Cancel the rest" onPress={stopRun} />
        </DoubleTapGuard>
      </>
    );
  }
  return (
    <>
      {progress && progress.failedCount > 0 && (
        <InlineNotice
          variant="error"
          icon="alert-circle"
          message={formatBatchOutcome(labels, progress)}
        />
      )}
      {(!isOnline || checkedCount === 0) && (
        <DisabledReason>{isOnline ? "Select at least one store." : labels.offline}</DisabledReason>
      )}
      <DoubleTapGuard key="start">
        <Button
          label={checkedCount > 0 ? labels.formatAction(checkedCount) : labels.title}
          isDisabled={!isOnline || checkedCount === 0}
          isLoading={isLoading}
          onPress={onStart}
        />
      </DoubleTapGuard>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 4, borderRadius: radii.full, backgroundColor: colors.outline },
  fill: { height: 4, borderRadius: radii.full, backgroundColor: colors.brandFill },
}));
