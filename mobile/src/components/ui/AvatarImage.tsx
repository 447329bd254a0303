import { createContext, type ReactElement, startTransition, useEffect, useState, use } from "react";
import { useImageRetry } from "../../hooks/useImageRetry";
import { useImageSource } from "../../hooks/useImageSource";
import { ThumbnailImage } from "./ThumbnailImage";

/** While true, no avatar starts to load its thumbnail. */
export const IsThumbnailLoadingPausedContext = createContext(false);

function Thumbnail({ path }: { path: string }): ReactElement {
  const source = useImageSource(path, "thumbnail");
  const retry = useImageRetry();
  return <ThumbnailImage source={source} retry={retry} />;
}

/** Loads the thumbnail in a deferred render, so that a list's text is painted first. */
export function AvatarImage({ path }: { path: string }): ReactElement | null {
  const isPaused = use(IsThumbnailLoadingPausedContext);
  const [deferredPath, setDeferredPath] = useState<string | null>(null);
  useEffect(() => {
    if (isPaused) return;
    const frameId = requestAnimationFrame(() => startTransition(() => setDeferredPath(path)));
    return () => cancelAnimationFrame(frameId);
  }, [path, isPaused]);
  return deferredPath === path ? <Thumbnail path={path} /> : null;
}
