import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useTheme } from "../../theme/theme";

/** Applies the colour scheme to what the app does not draw: navigators, status bar and window. */
export function NavigationTheme({ children }: PropsWithChildren): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
