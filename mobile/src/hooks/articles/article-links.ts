import { openBrowserAsync } from "expo-web-browser";
import { showToast } from "../../state/toast";
import { openExternalUrl } from "../external-links";

export const ALLOWED_LINK_PREFIXES = ["https://", "http://", "mailto:", "tel:"];
const FAILURE_MESSAGE = "No app on this device can open this link.";

/** Opens `url` outside the article. An address with any other scheme is ignored. */
export function openArticleLink(url: string): void {
  const prefix = ALLOWED_LINK_PREFIXES.find((candidate) => url.toLowerCase().startsWith(candidate));
  if (!prefix) return;
  // Android matches schemes case-sensitively.
  const normalizedUrl = prefix + url.slice(prefix.length);
  if (prefix.startsWith("http")) {
    openBrowserAsync(normalizedUrl).catch(() => showToast(FAILURE_MESSAGE, "error"));
  } else {
    openExternalUrl(normalizedUrl, FAILURE_MESSAGE);
  }
}
