import type { ReactElement, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { usePlatformUi } from "../../adapters/platform-ui";
import { useInsetStyles } from "../../hooks/ui/useInsetStyles";
import { useRefreshControl } from "../../hooks/ui/useRefreshControl";
import { SIZES, SPACING } from "../../theme/dimensions";
import { Screen, type ScreenProps } from "./Screen";
import { IsFullBleedContext } from "./ScreenBlock";

interface ScrollScreenProps extends ScreenProps, Pick<ScrollViewProps, "onScroll"> {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** A screen whose children scroll, inside the gutter and with a gap between them. */
export function ScrollScreen({
  onRefresh,
  onScroll,
  scrollRef,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const { scrollViewProps } = usePlatformUi();
  const insetStyles = useInsetStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen {...screenProps}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollRef}
        refreshControl={refreshControl}
        onScroll={onScroll}
        scrollEventThrottle={50}
        contentContainerStyle={[styles.content, !screenProps.footer && insetStyles.bottom]}
      >
        <IsFullBleedContext value={false}>{children}</IsFullBleedContext>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SPACING.lg,
  },
});
