import type { ReactElement, ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

interface InsetBoundaryProps {
  edge: "top" | "bottom";
  /** True while another view lies between `children` and that edge of the window. */
  isConsumed: boolean;
  children: ReactNode;
}

/** Reports a safe-area inset of 0 at `edge` to `children`, so that it is not applied twice. */
export function InsetBoundary({ edge, isConsumed, children }: InsetBoundaryProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={isConsumed ? { ...insets, [edge]: 0 } : insets}>
      {children}
    </SafeAreaInsetsContext>
  );
}
