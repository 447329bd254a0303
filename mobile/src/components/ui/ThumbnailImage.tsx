import { Image, type ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ImageRetry } from "../../hooks/useImageRetry";

interface ThumbnailImageProps {
  source: ImageSource | null;
  retry: ImageRetry;
}

/** A decorative, cached image that covers its parent. */
export function ThumbnailImage({ source, retry }: ThumbnailImageProps): ReactElement {
  return (
    <Image
      key={retry.attemptIndex}
      accessibilityLabel=""
      source={source}
      cachePolicy="memory-disk"
      onLoad={retry.handleLoad}
      onError={retry.handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
