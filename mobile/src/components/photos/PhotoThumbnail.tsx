import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { useImageRetry } from "../../hooks/useImageRetry";
import { useImageSource } from "../../hooks/useImageSource";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { ThumbnailImage } from "../ui/ThumbnailImage";

/** A square of its parent's width. It shows an icon until the photo loads, or if `path` is null. */
export function PhotoThumbnail({ path }: { path: string | null }): ReactElement {
  const styles = useStyles();
  // Deferred, so that a screen's first frame does not wait for its image views.
  const source = useImageSource(useDeferredValue(path, null), "thumbnail");
  const isOnline = useIsOnline();
  const retry = useImageRetry();
  const { hasFailed } = retry;
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name={hasFailed && !isOnline ? "wifi-off" : "image"} size={22} color="tertiary" />
      {hasFailed && (
        <AppText variant="label" color="secondary" numberOfLines={2} style={styles.reason}>
          {isOnline ? "Couldn't load" : "Loads when you're online"}
        </AppText>
      )}
      {source && <ThumbnailImage source={source} retry={retry} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  thumbnail: {
    width: "100%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.panel,
    backgroundColor: colors.outline,
  },
  reason: { padding: spacing.xs, textAlign: "center" },
}));
