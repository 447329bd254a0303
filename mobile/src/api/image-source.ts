import type { RemoteImageSource } from "../adapters/image-prefetch";
import { getApiUrl } from "./api-url";
import { getAuthorizationHeaders } from "./client";

export function getRemoteImageSource(
  token: string,
  path: string,
  size?: "thumbnail",
): RemoteImageSource {
  const separator = path.includes("?") ? "&" : "?";
  return {
    uri: getApiUrl(size ? `${path}${separator}size=${size}` : path),
    headers: getAuthorizationHeaders(token),
  };
}
