// The package's index would bundle all seven weights.
import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";
import { StyleSheet, type TextStyle } from "react-native";

export const FONT_SOURCES = {
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

export const MAX_FONT_SCALE = 2;
/** For text in a container that cannot grow much: tab labels, badges, chips. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
/** A header's title and its text buttons share one line. */
export const MAX_HEADER_FONT_SCALE = 1.1;
/** Headings stop scaling at this size, so that their words still fit a 320 wide screen. */
export const MAX_SCALED_FONT_SIZE = 33;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontFamily: keyof typeof FONT_SOURCES,
): TextStyle & { fontSize: number } {
  return { fontSize, lineHeight, fontFamily, fontVariant: ["tabular-nums"] };
}

export const TEXT_STYLES = StyleSheet.create({
  largeNumber: createTextStyle(33, 40, "Manrope_800ExtraBold"),
  largeTitle: createTextStyle(28, 36, "Manrope_800ExtraBold"),
  entityName: createTextStyle(24, 30, "Manrope_800ExtraBold"),
  title: createTextStyle(20, 26, "Manrope_700Bold"),
  heading: createTextStyle(17, 24, "Manrope_700Bold"),
  fieldValue: createTextStyle(16, 22, "Manrope_500Medium"),
  rowTitle: createTextStyle(15, 21, "Manrope_600SemiBold"),
  bodyLarge: createTextStyle(15, 21, "Manrope_500Medium"),
  body: createTextStyle(14, 20, "Manrope_400Regular"),
  bodyStrong: createTextStyle(14, 20, "Manrope_600SemiBold"),
  subtitle: createTextStyle(13, 18, "Manrope_400Regular"),
  label: createTextStyle(13, 18, "Manrope_500Medium"),
  chip: createTextStyle(12, 16, "Manrope_600SemiBold"),
  tabLabel: createTextStyle(11, 14, "Manrope_500Medium"),
});

export type TextVariant = keyof typeof TEXT_STYLES;
