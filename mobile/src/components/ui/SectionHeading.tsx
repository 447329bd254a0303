import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "./AppText";

export interface SectionHeadingProps {
  title: string;
  /** A count or a short note beside the title. */
  detail?: string | number;
}

export function SectionHeading({ title, detail }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText color="secondary" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
