import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useReducedMotion } from "../../src/hooks/useReducedMotion";

// Puts the tabs below a screen that a link opened, so that the system back action reaches Home.
export const unstable_settings = { anchor: "(tabs)" };

/** The root layout admits only a signed-in user to the routes of this directory. */
export default function SignedInLayout(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "ios_from_right" }}
    />
  );
}
