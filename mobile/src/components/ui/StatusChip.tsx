import type { DisplayStatus, StoreStatus } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  APPLICATION_STATUS_LABELS,
  APPLICATION_STATUS_VARIANTS,
  STORE_STATUS_LABELS,
  STORE_STATUS_VARIANTS,
} from "../../lib/stores/status-labels";
import { useTintStyles } from "../../theme/color-styles";
import type { ColorVariant } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/dimensions";
import { AppText } from "./AppText";

interface StatusChipProps {
  label: string;
  variant?: ColorVariant;
}

export function StatusChip({ label, variant = "neutral" }: StatusChipProps): ReactElement {
  const tintStyles = useTintStyles();
  return (
    <AppText
      variant="chip"
      color={variant}
      numberOfLines={1}
      style={[styles.chip, tintStyles[variant]]}
    >
      {label}
    </AppText>
  );
}

export function ApplicationStatusChip({ status }: { status: DisplayStatus }): ReactElement {
  return (
    <StatusChip
      label={APPLICATION_STATUS_LABELS[status]}
      variant={APPLICATION_STATUS_VARIANTS[status]}
    />
  );
}

export function StoreStatusChip({ status }: { status: StoreStatus }): ReactElement {
  return <StatusChip label={STORE_STATUS_LABELS[status]} variant={STORE_STATUS_VARIANTS[status]} />;
}

const styles = StyleSheet.create({
  chip: {
    overflow: "hidden",
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
