import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { usePlatformUi } from "../../adapters/platform-ui";

interface InertViewProps extends ViewProps {
  isInert: boolean;
}

/** While `isInert`, hides its children from screen readers and from the tab order. */
export function InertView({ isInert, ...viewProps }: InertViewProps): ReactElement {
  const { inertViewProps } = usePlatformUi();
  return (
    <View
      // A flattened view would reparent its native children whenever aria-hidden changes.
      collapsable={false}
      {...(isInert && inertViewProps)}
      {...viewProps}
    />
  );
}
