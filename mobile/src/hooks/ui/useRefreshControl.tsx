import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "../../theme/theme";
import { useAsyncAction } from "./useAsyncAction";

/** Returns a `refreshControl` that spins only for the user's pull, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors, foregrounds } = useTheme();
  const { isRunning, runAction } = useAsyncAction(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={runAction}
      tintColor={foregrounds.brand}
      colors={[foregrounds.brand]}
      progressBackgroundColor={colors.surfaceHigh}
    />
  );
}
