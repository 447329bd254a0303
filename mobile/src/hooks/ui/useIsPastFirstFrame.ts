import { startTransition, useEffect, useState } from "react";

/** False until the caller's first frame is drawn. For work that this frame should not wait for. */
export function useIsPastFirstFrame(): boolean {
  const [isPastFirstFrame, setIsPastFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsPastFirstFrame(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPastFirstFrame;
}
