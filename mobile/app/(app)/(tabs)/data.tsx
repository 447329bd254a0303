import type { ReactElement } from "react";
import { MetricCards } from "../../../src/components/metrics/MetricCards";
import { MetricControls } from "../../../src/components/metrics/MetricControls";
import { RankingSection } from "../../../src/components/metrics/RankingSection";
import { QueryState } from "../../../src/components/ui/QueryState";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../../src/components/ui/ScrollScreen";
import { TextButton } from "../../../src/components/ui/TextButton";
import { useMetrics } from "../../../src/hooks/useMetrics";

export default function DataOverviewScreen(): ReactElement {
  const { query, selection } = useMetrics();
  const actions = !selection.isCurrentPeriod && (
    <TextButton isInHeader label="Today" onPress={selection.selectCurrentPeriod} />
  );
  return (
    <ScrollScreen
      header={<ScreenHeader variant="tab" title="Data Overview" actions={actions} />}
      onRefresh={() => query.refetch()}
    >
      <MetricControls selection={selection} />
      <QueryState query={query}>
        {(metrics) => (
          <>
            <MetricCards metrics={metrics} period={selection.period} />
            {metrics.ranking.length > 0 && <RankingSection ranking={metrics.ranking} />}
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
