import { useIsFocused } from "expo-router";
import { use, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { type SheetContent, SheetDispatchContext } from "./sheet-context";

interface BottomSheetProps extends SheetContent {
  isOpen: boolean;
}

/**
 * Renders its content in the root `SheetHost`, because Android's `Modal` leaves fields under the
 * keyboard. The content therefore has the root's React contexts, not its owner's. The sheet is
 * hidden while its screen does not have focus.
 */
export function BottomSheet({
  isOpen,
  title,
  onClose,
  footer,
  hasOwnScrollView,
  children,
}: BottomSheetProps): null {
  const id = useId();
  const dispatch = use(SheetDispatchContext);
  const isVisible = useIsFocused() && isOpen;

  useLayoutEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    return () => dispatch({ type: "close", id });
  }, [dispatch, id, isVisible]);

  useLayoutEffect(() => {
    const content = { title, onClose, footer, hasOwnScrollView, children };
    if (isVisible) dispatch({ type: "render", id, content });
  }, [dispatch, id, isVisible, title, onClose, footer, hasOwnScrollView, children]);

  return null;
}
