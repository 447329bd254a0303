import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { SectionHeading, type SectionHeadingProps } from "./SectionHeading";

/** Keeps a heading and its content together as one block of a screen. */
export function Section({
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps>): ReactElement {
  return (
    <View>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}
