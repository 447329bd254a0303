import { openSettings, openURL } from "expo-linking";
import { formatPhone } from "../lib/format-text";
import { showToast } from "../state/toast";

/** Does not call canOpenURL first: it is false for the dialer on Android 11 and later. */
export function openExternalUrl(url: string, failureMessage: string): void {
  openURL(url).catch(() => showToast(failureMessage, "error"));
}

export function openDialer(phone: string): void {
  openExternalUrl(
    `tel:${encodeURIComponent(phone)}`,
    `This device can't make calls. The number is ${formatPhone(phone)}.`,
  );
}

export function openMailApp(email: string): void {
  openExternalUrl(
    `mailto:${email.split("@").map(encodeURIComponent).join("@")}`,
    `No mail app is set up. The address is ${email}.`,
  );
}

export function openAppSettings(): void {
  openSettings().catch(() => showToast("Open your phone's Settings and choose Awning.", "info"));
}
