import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useImageRetry } from "../../hooks/useImageRetry";
import { useImageSource } from "../../hooks/useImageSource";
import type { Size } from "../../lib/zoom";

interface ViewerPhotoProps {
  path: string;
  /** Only the current photo is decoded at full size. */
  isCurrent: boolean;
  onLoad: (size: Size) => void;
  onError: () => void;
}

/** Shows the thumbnail, which is cached for use offline, until the full photo covers it. */
export function ViewerPhoto({ path, isCurrent, onLoad, onError }: ViewerPhotoProps): ReactElement {
  const source = useImageSource(path);
  const thumbnailSource = useImageSource(path, "thumbnail");
  const { attemptIndex, handleLoad, handleError } = useImageRetry();
  return (
    <>
      <Image
        accessibilityLabel=""
        source={thumbnailSource}
        cachePolicy="memory-disk"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {isCurrent && (
        <Image
          key={attemptIndex}
          accessibilityLabel="Store photo"
          source={source}
          contentFit="contain"
          // By default the bitmap is reduced to the view's size, which blurs it when zoomed.
          allowDownscaling={false}
          onLoad={(event) => {
            handleLoad();
            onLoad(event.source);
          }}
          onError={() => {
            handleError();
            onError();
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
