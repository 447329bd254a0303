import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useImageSource } from "../../hooks/useImageSource";
import type { Size } from "../../lib/zoom";

interface ViewerPhotoProps {
  path: string;
  /** Only the current photo is decoded at full size. */
  isCurrent: boolean;
  onLoad: (size: Size) => void;
  onError: () => void;
}

/** Shows the thumbnail, which is usually cached, until the full photo covers it. */
export function ViewerPhoto({ path, isCurrent, onLoad, onError }: ViewerPhotoProps): ReactElement {
  const source = useImageSource(path);
  const thumbnailSource = useImageSource(path, "thumbnail");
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
          accessibilityLabel="Store photo"
          source={source}
          contentFit="contain"
          // By default the bitmap is reduced to the view's size, which blurs it when zoomed.
          allowDownscaling={false}
          onLoad={(event) => onLoad(event.source)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
