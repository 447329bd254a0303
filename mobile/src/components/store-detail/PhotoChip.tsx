import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { StatusChip } from "../ui/StatusChip";

/** An opaque chip in the corner of a photo's tile. */
export function PhotoChip(chipProps: ComponentProps<typeof StatusChip>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <StatusChip {...chipProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  chip: {
    position: "absolute",
    left: 10,
    bottom: 10,
    maxWidth: "90%",
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
}));
