import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

export interface SectionAction {
  label: string;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export interface SectionHeadingProps {
  title: string;
  /** A count or a short note beside the title. */
  detail?: string | number;
  /** A text button at the right. */
  action?: SectionAction;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, action && styles.actionHeading]}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText color="secondary" style={styles.text}>
          {detail}
        </AppText>
      )}
      {action && <TextButton {...action} style={styles.action} />}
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
  // The button's touch target provides the spacing.
  actionHeading: { paddingBottom: 0 },
  text: { flexShrink: 1 },
  action: { marginLeft: "auto" },
});
