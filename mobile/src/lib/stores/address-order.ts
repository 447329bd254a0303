import { normalizeSearchText, removePunctuation } from "@awning/contract";

/** "Unit 3", "2nd floor", "3/F" and the "No." before a house number. */
const UNIT_PATTERN =
  /\b(?:unit|shop|stall|suite|flat|apt|room|floor|level|block|building)\.? ?#?[a-z]?\d[\w-]*|\b\d+(?:\/f|(?:st|nd|rd|th) floor)\b|\bno\.? ?(?=\d)/g;
/** "12", "12a" or "12-14", but not the ordinal in "5th Avenue". */
const HOUSE_NUMBER_PATTERN = /\d+(?!\d|(?:st|nd|rd|th)\b)(?:[a-z]\b)?(?:[-–/]\d+)?/;
/** The province, city and district that some Chinese addresses state before the street. */
const REGION_PATTERN = /^.{2,}(?:[省市区區县縣镇鎮]|街道)(?=.{3})/;
const CHINESE_HOUSE_NUMBER_PATTERN = /[零〇一二三四五六七八九十百千]+(?=[号號弄])/g;
const CHINESE_DIGITS = "一二三四五六七八九";
const CHINESE_MULTIPLIERS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const STREET_ABBREVIATIONS: Record<string, string> = { st: "street", rd: "road", ave: "avenue" };
const ABBREVIATION_PATTERN = new RegExp(`\\b(?:${Object.keys(STREET_ABBREVIATIONS).join("|")})$`);

/** Reads both "一百零二" and "一〇二". */
function parseChineseNumber(text: string): number {
  let total = 0;
  let digitValue = 0;
  for (const character of text) {
    const multiplier = CHINESE_MULTIPLIERS[character];
    if (multiplier) total += (digitValue || 1) * multiplier;
    digitValue = multiplier ? 0 : digitValue * 10 + CHINESE_DIGITS.indexOf(character) + 1;
  }
  return total + digitValue;
}

function normalizeStreet(text: string): string {
  return removePunctuation(text)
    .trim()
    .replace(REGION_PATTERN, "")
    .replace(ABBREVIATION_PATTERN, (abbreviation) => STREET_ABBREVIATIONS[abbreviation] ?? "")
    .trim();
}

/**
 * Returns "street, house number, whole address" as one text for a numeric collator. The street is
 * the text beside the first house number, on either side: "12 Canal Street", "中山路12号".
 */
export function buildAddressSortKey(address: string): string {
  const text = normalizeSearchText(address);
  const streetLine = text
    .replace(UNIT_PATTERN, ",")
    .replace(CHINESE_HOUSE_NUMBER_PATTERN, (numeral) => String(parseChineseNumber(numeral)));
  const match = HOUSE_NUMBER_PATTERN.exec(streetLine);
  const startIndex = match?.index ?? 0;
  const partsBefore = streetLine.slice(0, startIndex).split(",").reverse();
  const partsAfter = streetLine.slice(startIndex + (match?.[0].length ?? 0)).split(",");
  const street = [
    ...partsBefore.slice(0, 1),
    ...partsAfter.slice(0, 1),
    ...partsBefore,
    ...partsAfter,
  ].find((part) => /\p{L}/u.test(part));
  return `${normalizeStreet(street ?? "")} ${match?.[0] ?? 0} ${text}`;
}
