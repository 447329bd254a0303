import type { MetricPeriod, Metrics } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatAverageHours, formatRate, formatShortPeriod } from "../../lib/format-metrics";
import { SPACING } from "../../theme/dimensions";
import { useTheme } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { TrendLine } from "./TrendLine";

const METRIC_DEFINITIONS = {
  newStores: { label: "New stores", formatValue: String },
  submissions: { label: "Submissions", formatValue: String },
  approvals: { label: "Approvals", formatValue: String },
  approvalRate: { label: "Approval rate", formatValue: formatRate },
  averageApprovalHours: { label: "Avg. approval hours", formatValue: formatAverageHours },
};

interface MetricFigureProps {
  name: keyof typeof METRIC_DEFINITIONS;
  metrics: Metrics;
  period: MetricPeriod;
  /** True inside a `SummaryCard`. */
  isOnSummary?: boolean;
}

/** The label, the value and the trend line of one metric. */
export function MetricFigure({
  name,
  metrics,
  period,
  isOnSummary = false,
}: MetricFigureProps): ReactElement {
  const { colors, foregrounds } = useTheme();
  const { label, formatValue } = METRIC_DEFINITIONS[name];
  const total = metrics.totals[name];
  const describeValue = (value: number | null): string =>
    value === null ? "no data" : formatValue(value);
  const trendDescription = metrics.trend
    .map((point) => `${formatShortPeriod(period, point.startDate)}: ${describeValue(point[name])}`)
    .join(", ");
  return (
    <View style={styles.figure}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${describeValue(total)}`}
        style={styles.total}
      >
        <AppText variant="label" color={isOnSummary ? "onSummarySecondary" : "secondary"}>
          {label}
        </AppText>
        <AppText
          variant={isOnSummary ? "largeNumber" : "entityName"}
          color={isOnSummary ? "onSummary" : "primary"}
        >
          {formatValue(total)}
        </AppText>
      </View>
      <TrendLine
        values={metrics.trend.map((point) => point[name])}
        label={`${label} trend. ${trendDescription}`}
        color={isOnSummary ? colors.actionFill : foregrounds.brand}
        height={isOnSummary ? 48 : 32}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: SPACING.xs },
  total: { flexGrow: 1, justifyContent: "space-between" },
});
