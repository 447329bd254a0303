import { router } from "expo-router";

/** Pops the stack to Home, or replaces the current screen with it if it is not in the stack. */
export function navigateHome(): void {
  router.dismissTo("/");
}

/** Returns to the previous screen, or to Home if a link opened this one with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateHome();
}
