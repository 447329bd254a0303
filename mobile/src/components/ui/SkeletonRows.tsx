import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { RowContainer } from "./RowContainer";
import { RowGroup } from "./RowGroup";

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowContainer key={index}>
            <View style={[styles.block, styles.avatar]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </RowContainer>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  block: { borderRadius: radii.control, backgroundColor: colors.outline },
  avatar: { width: 44, height: 44 },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: "65%", height: 14 },
  subtitle: { width: "40%", height: 10 },
}));
