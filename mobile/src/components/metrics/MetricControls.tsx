import type { MetricPeriod, MetricScope } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { MetricSelection } from "../../hooks/useMetrics";
import { formatPeriod } from "../../lib/format-metrics";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { FilterChip } from "../ui/FilterChip";
import { FilterChipGroup } from "../ui/FilterChipGroup";
import { IconButton } from "../ui/IconButton";
import { ScreenBlock } from "../ui/ScreenBlock";
import { SegmentedControl } from "../ui/SegmentedControl";

const PERIOD_OPTIONS: { value: MetricPeriod; label: string }[] = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
];

const CURRENT_PERIOD_LABELS: Record<MetricPeriod, string> = {
  day: "Today",
  week: "This week",
  month: "This month",
};
const SCOPE_LABELS: Record<MetricScope, string> = { own: "Mine", team: "Team", company: "Company" };

interface MetricControlsProps {
  selection: MetricSelection;
}

function DateStepper({ selection }: MetricControlsProps): ReactElement {
  const { period, startDate, isCurrentPeriod, stepPeriod } = selection;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${period}`}
        isDisabled={!startDate}
        onPress={() => stepPeriod(-1)}
      />
      <AppText
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="heading"
        style={styles.date}
      >
        {startDate ? formatPeriod(period, startDate) : CURRENT_PERIOD_LABELS[period]}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={`Next ${period}`}
        isDisabled={isCurrentPeriod}
        onPress={() => stepPeriod(1)}
      />
    </View>
  );
}

export function MetricControls({ selection }: MetricControlsProps): ReactElement {
  const { period, scope, allowedScopes, selectPeriod, selectScope } = selection;
  return (
    <ScreenBlock>
      {allowedScopes.length > 1 && (
        <FilterChipGroup label="Whose figures" layout="wrap">
          {allowedScopes.map((allowedScope) => (
            <FilterChip
              key={allowedScope}
              label={SCOPE_LABELS[allowedScope]}
              isSelected={allowedScope === scope}
              onPress={() => selectScope(allowedScope)}
            />
          ))}
        </FilterChipGroup>
      )}
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={selectPeriod}
      />
      <DateStepper selection={selection} />
    </ScreenBlock>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  date: { flex: 1, textAlign: "center" },
});
