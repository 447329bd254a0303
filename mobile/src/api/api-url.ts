/** Returns the absolute URL of an API `path`, which starts with "/" or is empty. */
export function getApiUrl(path = ""): string {
  const baseUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof baseUrl !== "string" || baseUrl === "") {
    throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled");
  }
  return baseUrl.replace(/\/+$/, "") + path;
}
