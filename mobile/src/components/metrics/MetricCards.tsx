import type { MetricPeriod, Metrics } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatShortPeriod } from "../../lib/format-metrics";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { SummaryCard, SummaryPanel } from "../ui/SummaryCard";
import { useScaledWidth } from "../../hooks/ui/useScaledWidth";
import { MetricFigure } from "./MetricFigure";

const GRID_METRIC_NAMES = [
  "newStores",
  "submissions",
  "approvalRate",
  "averageApprovalHours",
] as const;

/** Below this scaled width, "Submissions" does not fit a half. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 260;

interface MetricCardsProps {
  metrics: Metrics;
  period: MetricPeriod;
}

export function MetricCards({ metrics, period }: MetricCardsProps): ReactElement {
  const cardStyle = useScaledWidth() < MIN_WIDTH_FOR_TWO_COLUMNS ? styles.full : styles.half;
  const axisDates = [...metrics.trend.slice(0, 1), metrics].map(({ startDate }) => startDate);
  return (
    <View style={styles.cards}>
      <SummaryCard>
        <SummaryPanel variant="headline">
          <MetricFigure name="approvals" metrics={metrics} period={period} isOnSummary />
          <View aria-hidden style={styles.axis}>
            {axisDates.map((date) => (
              <AppText
                key={date}
                variant="tabLabel"
                color="onSummarySecondary"
                style={styles.axisLabel}
              >
                {formatShortPeriod(period, date)}
              </AppText>
            ))}
          </View>
        </SummaryPanel>
      </SummaryCard>
      <View style={styles.grid}>
        {GRID_METRIC_NAMES.map((name) => (
          <Card key={name} style={cardStyle}>
            <MetricFigure name={name} metrics={metrics} period={period} />
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  axis: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.lg, marginTop: 2 },
  axisLabel: { flexShrink: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  half: { flexBasis: "40%", flexGrow: 1 },
  full: { width: "100%" },
});
