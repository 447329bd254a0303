import { AVATAR_COLORS } from "../../src/theme/colors";
import { THEMES } from "../../src/theme/theme";

const MIN_CONTRAST_RATIO = 4.5;

/** Composites hexadecimal colours, bottom layer first, and returns WCAG's relative luminance. */
function getLuminance(layers) {
  let channels = [0, 0, 0];
  for (const layer of layers) {
    const values = layer.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
    const alpha = values[3] ?? 1;
    channels = channels.map((channel, index) => channel * (1 - alpha) + values[index] * alpha);
  }
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundLayers) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, foregrounds, tints }) {
  const surfaces = [colors.background, colors.surface, colors.surfaceHigh, colors.surfaceLow];
  const variants = Object.keys(tints);
  return [
    ...surfaces.flatMap((surface) => [
      ...["primary", "secondary", "tertiary", ...variants].map((name) => [
        foregrounds[name],
        surface,
      ]),
      ...variants.map((name) => [foregrounds[name], surface, tints[name]]),
    ]),
    // A chip in a highlighted row, and the segmented control's track.
    ...variants.map((name) => [foregrounds[name], colors.surface, tints.brand, tints[name]]),
    ...variants.map((name) => [foregrounds[name], colors.surface, colors.changedRow, tints[name]]),
    [foregrounds.secondary, colors.background, tints.brand],
    [foregrounds.primary, colors.background, tints.error],
    [foregrounds.primary, colors.surface, colors.changedRow, colors.searchMatch],
    [foregrounds.onBrand, colors.brandFill],
    [foregrounds.onAction, colors.actionFill],
    [foregrounds.onSummary, colors.summary, colors.summaryPanel],
    [foregrounds.onSummarySecondary, colors.summary, colors.summaryPanel],
    ...[colors.badgeFill, ...AVATAR_COLORS].map((fill) => [foregrounds.white, fill]),
  ];
}

it("computes 21:1 for black on white", () => {
  expect(getContrastRatio("#000000", ["#ffffff"])).toBeCloseTo(21);
});

it.each(["light", "dark"])("keeps text contrast at 4.5:1 in the %s scheme", (scheme) => {
  const failingPairs = listColorPairs(THEMES[scheme])
    .map(([textColor, ...layers]) => ({
      textColor,
      layers,
      ratio: getContrastRatio(textColor, layers),
    }))
    .filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO);

  expect(failingPairs).toEqual([]);
});
