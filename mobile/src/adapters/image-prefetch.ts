import { Image } from "expo-image";

export interface RemoteImageSource {
  uri: string;
  headers: Record<string, string>;
}

/** Puts an image into the cache that `<Image>` reads offline. Resolves to false on failure. */
export type PrefetchImage = (source: RemoteImageSource) => Promise<boolean>;

/** The disk cache's key is the URL, without headers. `prefetch` decodes a cached image again. */
export async function prefetchDeviceImage({ uri, headers }: RemoteImageSource): Promise<boolean> {
  if (await Image.getCachePathAsync(uri)) return true;
  return Image.prefetch(uri, { headers, cachePolicy: "disk" });
}
