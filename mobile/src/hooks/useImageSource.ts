import { getPhotoId } from "@awning/contract";
import type { ImageSource } from "expo-image";
import { useMemo } from "react";
import { useStore } from "zustand";
import { getRemoteImageSource } from "../api/image-source";
import { useUserRuntime } from "../sync/sync-context";

/** Returns the source of a photo or avatar path: the local file if there is one, else the API's. */
export function useImageSource(path: string | null, size?: "thumbnail"): ImageSource | null {
  const { token, photoFiles } = useUserRuntime();
  const localUri = useStore(photoFiles.uriState, (uris) => path && uris.get(getPhotoId(path)));
  return useMemo(() => {
    if (!path) return null;
    return localUri ? { uri: localUri } : getRemoteImageSource(token, path, size);
  }, [path, size, localUri, token]);
}
