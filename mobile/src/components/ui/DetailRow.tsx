import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useScaledWidth } from "../../hooks/ui/useScaledWidth";
import type { ForegroundColor } from "../../theme/colors";
import { SIZES } from "../../theme/dimensions";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { RowContainer } from "./RowContainer";

/** Below this scaled width, a value beside its label would break inside words. */
const MIN_WIDTH_FOR_SIDE_VALUE = 290;

interface DetailRowProps {
  icon: IconName;
  label: string;
  /** Also the icon's colour. */
  labelColor?: ForegroundColor;
  value: string;
  onPress?: () => void;
}

export function DetailRow({
  icon,
  label,
  labelColor = "secondary",
  value,
  onPress,
}: DetailRowProps): ReactElement {
  const isStacked = useScaledWidth() < MIN_WIDTH_FOR_SIDE_VALUE;
  const texts = (
    <>
      <AppText color={labelColor} style={!isStacked && styles.label}>
        {label}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={onPress ? "brand" : "primary"}
        selectable={!onPress}
        style={!isStacked && styles.value}
      >
        {value}
      </AppText>
    </>
  );
  return (
    <RowContainer accessible onPress={onPress} style={styles.row}>
      <Icon name={icon} size={17} color={labelColor} />
      {isStacked ? <View style={styles.stack}>{texts}</View> : texts}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.detailRow, gap: 10 },
  stack: { flex: 1 },
  label: { maxWidth: "40%" },
  value: { flex: 1, minWidth: 0, textAlign: "right" },
});
