import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import type { ColorVariant } from "../../theme/colors";
import { SIZES, SPACING } from "../../theme/dimensions";
import { InlineNotice } from "../ui/InlineNotice";

interface PinnedNoticeProps {
  variant: ColorVariant;
  title: string;
  message: string;
}

/** Says what someone else did with the application. It goes below the header and does not scroll. */
export function PinnedNotice({ variant, title, message }: PinnedNoticeProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" style={styles.container}>
      <InlineNotice variant={variant} icon="info" title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
});
