import { createContext, use } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { DARK_PALETTE, LIGHT_PALETTE, LIGHT_SHADOWS, type Palette } from "./colors";
import { RADII, SIZES, SPACING } from "./dimensions";

type ColorScheme = "light" | "dark";

export interface Theme extends Palette {
  scheme: ColorScheme;
  spacing: typeof SPACING;
  radii: typeof RADII;
  sizes: typeof SIZES;
  /** Shadows in the light scheme; outlines in the dark one. */
  elevations: Record<keyof typeof LIGHT_SHADOWS, ViewStyle>;
  /** Centres a view and limits its width to `sizes.maxContentWidth`. */
  contentColumn: ViewStyle;
}

const SHARED_TOKENS = {
  spacing: SPACING,
  radii: RADII,
  sizes: SIZES,
  contentColumn: { width: "100%", maxWidth: SIZES.maxContentWidth, alignSelf: "center" },
} as const;

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...SHARED_TOKENS,
    ...LIGHT_PALETTE,
    scheme: "light",
    elevations: {
      card: { boxShadow: LIGHT_SHADOWS.card },
      control: { boxShadow: LIGHT_SHADOWS.control },
    },
  },
  dark: {
    ...SHARED_TOKENS,
    ...DARK_PALETTE,
    scheme: "dark",
    elevations: {
      card: { borderWidth: 1, borderColor: DARK_PALETTE.colors.outline },
      control: { borderWidth: 1, borderColor: DARK_PALETTE.colors.outline },
    },
  },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is created once per colour scheme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = new Map<ColorScheme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByScheme.get(theme.scheme) ?? StyleSheet.create(createStyles(theme));
    stylesByScheme.set(theme.scheme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
