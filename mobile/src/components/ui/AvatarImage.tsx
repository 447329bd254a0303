import { Image } from "expo-image";
import { createContext, type ReactElement, startTransition, useEffect, useState, use } from "react";
import { StyleSheet, View } from "react-native";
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
  if (!source) return null;
  // A recycled row keeps its image view, but must not show the previous item's photo.
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, deferredPath !== path && styles.hidden]}
    >
      <Image
        accessibilityLabel=""
        source={source}
        recyclingKey={deferredPath}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
