import type { ReactElement, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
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
  /** Receives an ancestor of `children` that starts where the scrolled content does. */
  contentRef?: Ref<View>;
}

/** A screen whose children scroll, inside the gutter and with a gap between them. */
export function ScrollScreen({
  onRefresh,
  onScroll,
  scrollRef,
  contentRef,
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
        <IsFullBleedContext value={false}>
          {contentRef ? (
            <View ref={contentRef} collapsable={false} style={styles.blocks}>
              {children}
            </View>
          ) : (
            children
          )}
        </IsFullBleedContext>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  blocks: { flexGrow: 1, gap: SPACING.lg },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SPACING.lg,
  },
});
