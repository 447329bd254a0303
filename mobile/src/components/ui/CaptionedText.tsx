import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

interface CaptionedTextProps {
  text: string | null;
  caption: string;
}

/** Someone's words, above a line that says whose they are. */
export function CaptionedText({ text, caption }: CaptionedTextProps): ReactElement {
  return (
    <View style={styles.lines}>
      {text ? <AppText selectable>{text}</AppText> : null}
      <AppText variant="label" color="secondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1, gap: 2 } });
