import type { ReactElement } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { InlineNotice } from "../ui/InlineNotice";

interface DuplicateNoticeProps {
  message: string | undefined;
  onLayout?: () => void;
}

export function DuplicateNotice({ message, onLayout }: DuplicateNoticeProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View onLayout={onLayout}>
      <InlineNotice variant="warning" icon="copy" message={message} />
    </View>
  );
}
