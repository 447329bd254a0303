import { createThemedStyles } from "./theme";

function mapColors<Name extends string, Style>(
  colors: Record<Name, string>,
  createStyle: (color: string) => Style,
): Record<Name, Style> {
  const entries = Object.entries<string>(colors).map(([name, color]) => [name, createStyle(color)]);
  return Object.fromEntries(entries) as Record<Name, Style>;
}

/** Returns one `color` style per foreground colour. */
export const useForegroundStyles = createThemedStyles(({ foregrounds }) =>
  mapColors(foregrounds, (color) => ({ color })),
);

/** Returns one `backgroundColor` style per colour variant. */
export const useTintStyles = createThemedStyles(({ tints }) =>
  mapColors(tints, (backgroundColor) => ({ backgroundColor })),
);
