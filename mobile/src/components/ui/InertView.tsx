import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";

interface InertViewProps extends ViewProps {
  isInert: boolean;
}

/** While `isInert`, hides its children from screen readers and from a browser's tab order. */
export function InertView({ isInert, ...viewProps }: InertViewProps): ReactElement {
  return (
    <View
      // A flattened view would reparent its native children whenever aria-hidden changes.
      collapsable={false}
      aria-hidden={isInert}
      {...(Platform.OS === "web" && { inert: isInert })}
      {...viewProps}
    />
  );
}
