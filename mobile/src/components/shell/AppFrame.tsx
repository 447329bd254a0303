import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useIsKeyboardVisible } from "../../hooks/ui/useIsKeyboardVisible";
import { ReducedMotionContext, useReducedMotionSetting } from "../../hooks/ui/useReducedMotion";
import { createThemedStyles } from "../../theme/theme";
import { InsetBoundary } from "../ui/InsetBoundary";
import { SheetHost } from "../ui/SheetHost";
import { OFFLINE_BANNER_HEIGHT, OfflineBanner } from "./OfflineBanner";
import { ToastHost } from "./ToastHost";

interface AppFrameProps {
  hasOfflineBanner: boolean;
  children: ReactNode;
}

/**
 * Surrounds the navigator with the offline banner, sheets and toasts, and keeps all of them above
 * the keyboard. KeyboardAvoidingView measures itself against its parent, so only at the root does
 * it need no offset. Android needs it too: an edge-to-edge window is not resized for the keyboard.
 */
export function AppFrame({ hasOfflineBanner, children }: AppFrameProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotionSetting();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ReducedMotionContext value={isMotionReduced}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <InsetBoundary edge="bottom" isConsumed={isKeyboardVisible}>
          <SheetHost>
            {hasOfflineBanner && <OfflineBanner />}
            <InsetBoundary edge="top" isConsumed={hasOfflineBanner}>
              {children}
            </InsetBoundary>
          </SheetHost>
        </InsetBoundary>
        <ToastHost topOffset={hasOfflineBanner ? OFFLINE_BANNER_HEIGHT : 0} />
      </KeyboardAvoidingView>
    </ReducedMotionContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
