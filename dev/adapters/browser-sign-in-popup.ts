import { APP_REDIRECT_PATH } from "@awning/contract";
import { maybeCompleteAuthSession } from "expo-web-browser";

export function isSignInReturnPage(): boolean {
  return location.pathname === `/${APP_REDIRECT_PATH}`;
}

/** Passes company sign-in's result to the window that opened this popup, or else opens the app. */
export function completeSignInPopup(): void {
  if (!window.opener || maybeCompleteAuthSession().type === "failed") location.replace("/");
}
