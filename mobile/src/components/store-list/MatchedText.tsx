import type { ReactElement, ReactNode } from "react";
import { Text } from "react-native";
import { splitAtRanges, type TextRange } from "../../lib/stores/search-matches";
import { createThemedStyles } from "../../theme/theme";
import { TEXT_STYLES } from "../../theme/typography";

function MatchedText({ children }: { children: string }): ReactElement {
  return <Text style={useStyles().match}>{children}</Text>;
}

/** Returns children for a text component. Without `ranges`, that is `text` itself. */
export function highlightRanges(text: string, ranges: readonly TextRange[]): ReactNode {
  if (ranges.length === 0) return text;
  return splitAtRanges(text, ranges).map((part, index) =>
    index % 2 === 0 ? part : <MatchedText key={index}>{part}</MatchedText>,
  );
}

const useStyles = createThemedStyles(({ colors, foregrounds }) => ({
  match: {
    fontFamily: TEXT_STYLES.rowTitle.fontFamily,
    color: foregrounds.primary,
    backgroundColor: colors.searchMatch,
  },
}));
