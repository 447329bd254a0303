import type { RemoteImageSource } from "@awning/mobile/src/adapters/image-prefetch";

/** Fills the HTTP cache: the web build of expo-image's `prefetch` sends no headers. */
export async function prefetchBrowserImage({ uri, headers }: RemoteImageSource): Promise<boolean> {
  try {
    const response = await fetch(uri, { headers });
    await response.blob();
    return response.ok;
  } catch {
    return false;
  }
}
