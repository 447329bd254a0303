/** A pair of a translucent tint and the foreground colour that is legible on it. */
export type ColorVariant = keyof typeof LIGHT_TINTS;
export type ForegroundColor = keyof typeof LIGHT_FOREGROUNDS;

export interface Palette {
  /** Backgrounds and borders. */
  colors: typeof LIGHT_COLORS;
  /** Text and icons. */
  foregrounds: Record<ForegroundColor, string>;
  tints: Record<ColorVariant, string>;
}

function addAlpha(hexColor: string, alpha: number): string {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

const NAVY = "#143d5e";
const MARIGOLD = "#ffc233";
const GOLD = "#c9a227";
const WHITE = "#ffffff";

const LIGHT_COLORS = {
  background: "#f1f4f7",
  surface: WHITE,
  surfaceHigh: WHITE,
  surfaceLow: "#e8edf2",
  separator: "#e8edf2",
  outline: "#dde4eb",
  fieldOutline: "#7d8b99",
  fieldFill: WHITE,
  brandFill: NAVY,
  actionFill: MARIGOLD,
  badgeFill: "#b3252a",
  summary: NAVY,
  summaryPanel: addAlpha(WHITE, 0.13),
  changedRow: addAlpha(MARIGOLD, 0.14),
  searchMatch: addAlpha(MARIGOLD, 0.35),
  scrim: addAlpha("#121e29", 0.55),
};

const LIGHT_FOREGROUNDS = {
  primary: "#121e29",
  secondary: "#495866",
  tertiary: "#5b6976",
  brand: NAVY,
  success: "#14683f",
  warning: "#7d5200",
  info: "#22608f",
  error: "#b3252a",
  neutral: "#495866",
  rose: "#94465f",
  onBrand: WHITE,
  onAction: "#121e29",
  onSummary: WHITE,
  onSummarySecondary: "#d0d8df",
  white: WHITE,
};

const LIGHT_TINTS = {
  brand: addAlpha(NAVY, 0.09),
  success: addAlpha("#2bb673", 0.13),
  warning: addAlpha("#e0a01a", 0.15),
  info: addAlpha("#3b82c4", 0.12),
  error: addAlpha("#e5484d", 0.11),
  neutral: LIGHT_COLORS.separator,
  rose: addAlpha("#b0506f", 0.14),
};

export const LIGHT_PALETTE: Palette = {
  colors: LIGHT_COLORS,
  foregrounds: LIGHT_FOREGROUNDS,
  tints: LIGHT_TINTS,
};

export const DARK_PALETTE: Palette = {
  colors: {
    background: "#1c1a17",
    surface: "#221f1c",
    surfaceHigh: "#2a2622",
    surfaceLow: "#221f1c",
    separator: "#2a2622",
    outline: "#322e28",
    fieldOutline: "#756e62",
    fieldFill: "#1c1a17",
    brandFill: GOLD,
    actionFill: GOLD,
    badgeFill: LIGHT_COLORS.badgeFill,
    summary: "#221f1c",
    summaryPanel: "#2a2622",
    changedRow: addAlpha(GOLD, 0.14),
    searchMatch: addAlpha(GOLD, 0.3),
    scrim: addAlpha("#000000", 0.65),
  },
  foregrounds: {
    primary: "#ede9e3",
    secondary: "#a39d92",
    tertiary: "#948e81",
    brand: "#dcb748",
    success: "#3ddc97",
    warning: "#f0b545",
    info: "#8cc3ec",
    error: "#ff8f8f",
    neutral: "#a39d92",
    rose: "#eda3bb",
    onBrand: "#1c1a17",
    onAction: "#1c1a17",
    onSummary: "#ede9e3",
    onSummarySecondary: "#a39d92",
    white: WHITE,
  },
  tints: {
    brand: addAlpha(GOLD, 0.14),
    success: addAlpha("#3ddc97", 0.14),
    warning: addAlpha("#f0b545", 0.14),
    info: addAlpha("#7cb8e6", 0.14),
    error: addAlpha("#ff7a7a", 0.14),
    neutral: "#2a2622",
    rose: addAlpha("#e592ad", 0.14),
  },
};

export const AVATAR_COLORS = [
  "#3f4d63",
  "#2b7468",
  "#94465f",
  "#946f22",
  "#5b5189",
  "#2b7488",
  "#477538",
  "#8a4a2b",
];

export const MARK_COLORS = { stripe: MARIGOLD, base: WHITE };

/** The photo viewer is dark in both schemes. */
export const VIEWER_COLORS = { background: "#000000", control: addAlpha("#2a2622", 0.85) };

export const LIGHT_SHADOWS = {
  card: `0 6px 18px ${addAlpha(NAVY, 0.08)}, 0 1px 2px ${addAlpha(NAVY, 0.05)}`,
  control: `0 2px 6px ${addAlpha(NAVY, 0.06)}, 0 1px 2px ${addAlpha(NAVY, 0.05)}`,
};
