import { Image } from "expo-image";
import { createContext, type ReactElement, startTransition, useEffect, useState, use } from "react";
import { StyleSheet } from "react-native";
import { useImageSource } from "../../hooks/useImageSource";

/** While true, no avatar starts to load its thumbnail. */
export const IsThumbnailLoadingPausedContext = createContext(false);

/** Loads the thumbnail in a deferred render, so that a list's text is painted first. */
export function AvatarImage({ path }: { path: string }): ReactElement | null {
  const isPaused = use(IsThumbnailLoadingPausedContext);
  const [deferredPath, setDeferredPath] = useState<string | null>(null);
  useEffect(() => {
    if (isPaused) return;
    const frameId = requestAnimationFrame(() => startTransition(() => setDeferredPath(path)));
    return () => cancelAnimationFrame(frameId);
  }, [path, isPaused]);
  const source = useImageSource(deferredPath, "thumbnail");
  if (!source || deferredPath !== path) return null;
  return (
    <Image
      accessibilityLabel=""
      source={source}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
}
