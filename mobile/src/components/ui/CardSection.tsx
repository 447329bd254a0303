import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { Card } from "./Card";
import { Section } from "./Section";
import type { SectionHeadingProps } from "./SectionHeading";

export function CardSection({
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps>): ReactElement {
  return (
    <Section {...headingProps}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
