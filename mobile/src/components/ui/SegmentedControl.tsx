import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "./AppText";
import { ScalePressable } from "./ScalePressable";

interface SegmentedControlProps<Value extends string> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? "primary" : "secondary"}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints, elevations, radii, sizes }) => ({
  track: { flexDirection: "row", borderRadius: radii.control, backgroundColor: tints.brand },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: "center", borderRadius: radii.control - 3 },
  selected: { backgroundColor: colors.surface, ...elevations.control },
  label: { textAlign: "center" },
}));
