import { useEffect, useEffectEvent } from "react";
import { usePlatformUi } from "../../adapters/platform-ui";

/** While `isEnabled`, calls `onClose` for the system back action. */
export function useCloseRequest(isEnabled: boolean, onClose: () => void): void {
  const { addCloseRequestListener } = usePlatformUi();
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isEnabled) return;
    return addCloseRequestListener(() => requestClose());
  }, [isEnabled, addCloseRequestListener]);
}
