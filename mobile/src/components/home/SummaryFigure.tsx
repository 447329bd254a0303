import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { SummaryPanel } from "../ui/SummaryCard";

interface SummaryFigureProps {
  variant: "headline" | "half";
  label: string;
  /** Undefined while unknown, which is shown as a dash and never as zero. */
  count: number | undefined;
  /** Follows a known `count`. */
  suffix?: string;
  onPress: () => void;
}

export function SummaryFigure({
  variant,
  label,
  count,
  suffix,
  onPress,
}: SummaryFigureProps): ReactElement {
  return (
    <SummaryPanel variant={variant} onPress={onPress}>
      <AppText variant="label" color="onSummarySecondary">
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant={variant === "headline" ? "largeNumber" : "entityName"} color="onSummary">
          {count ?? "—"}
        </AppText>
        {count !== undefined && suffix ? (
          <AppText variant="bodyLarge" color="onSummarySecondary">
            {suffix}
          </AppText>
        ) : null}
      </View>
    </SummaryPanel>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
});
