import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { Icon } from "./Icon";

/** Draws the state of a row that has the role of a check box. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={16} color="onBrand" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.fieldOutline,
    borderRadius: 7,
  },
  checked: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
}));
