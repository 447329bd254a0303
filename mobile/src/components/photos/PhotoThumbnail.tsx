import { Image } from "expo-image";
import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useImageSource } from "../../hooks/useImageSource";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createThemedStyles } from "../../theme/theme";
import { Icon } from "../ui/Icon";

/** A square of its parent's width. It shows an icon until the photo loads, or if `path` is null. */
export function PhotoThumbnail({ path }: { path: string | null }): ReactElement {
  const styles = useStyles();
  // Deferred, so that a screen's first frame does not wait for its image views.
  const source = useImageSource(useDeferredValue(path, null), "thumbnail");
  const isOnline = useIsOnline();
  // An image does not retry by itself, so one that failed offline is mounted again on reconnect.
  const [hasFailedOffline, setHasFailedOffline] = useState(false);
  if (hasFailedOffline && isOnline) setHasFailedOffline(false);
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name={isOnline ? "image" : "wifi-off"} size={22} color="tertiary" />
      {source && !hasFailedOffline && (
        <Image
          accessibilityLabel=""
          source={source}
          cachePolicy="memory-disk"
          onError={() => setHasFailedOffline(!isOnline)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  thumbnail: {
    width: "100%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.panel,
    backgroundColor: colors.outline,
  },
}));
