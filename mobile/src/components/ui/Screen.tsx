import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useInsetStyles } from "../../hooks/ui/useInsetStyles";
import { createThemedStyles } from "../../theme/theme";
import { InsetBoundary } from "./InsetBoundary";
import { IsFullBleedContext } from "./ScreenBlock";

export interface ScreenProps {
  /** A `ScreenHeader`. */
  header?: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A screen without scrolling or gutter, for a `CardList`. `AppFrame` shrinks it above the keyboard.
 */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insetStyles = useInsetStyles();
  return (
    <View style={[styles.screen, insetStyles.top]}>
      <View style={styles.column}>
        {header}
        <InsetBoundary edge="bottom" isConsumed={Boolean(footer)}>
          <IsFullBleedContext value>{children}</IsFullBleedContext>
        </InsetBoundary>
      </View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...contentColumn, flex: 1 },
}));
