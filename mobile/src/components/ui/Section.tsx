import type { PropsWithChildren, ReactElement, Ref } from "react";
import { View } from "react-native";
import { SectionHeading, type SectionHeadingProps } from "./SectionHeading";

/** Keeps a heading and its content together as one block of a screen. */
export function Section({
  ref,
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps & { ref?: Ref<View> }>): ReactElement {
  return (
    <View ref={ref}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}
