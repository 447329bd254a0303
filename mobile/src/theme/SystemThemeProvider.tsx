import type { PropsWithChildren, ReactElement } from "react";
import { useColorScheme } from "react-native";
import { ThemeContext, THEMES } from "./theme";

/**
 * The app's one subscription to the colour scheme. `useColorScheme` reads the browser's media query
 * on every render, and Chromium drops the change event of a query that was read first.
 */
export function SystemThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === "dark" ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
