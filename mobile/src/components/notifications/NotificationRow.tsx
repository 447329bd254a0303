import type { Notification, NotificationType } from "@awning/contract";
import type { ReactElement } from "react";
import { formatTime } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import type { ColorVariant } from "../../theme/colors";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

interface TypeAppearance {
  label: string;
  icon: IconName;
  variant: ColorVariant;
}

const APPEARANCE_BY_TYPE: Record<NotificationType, TypeAppearance> = {
  rejected: { label: "Rejected", icon: "x-circle", variant: "error" },
  returned: { label: "Returned", icon: "corner-up-left", variant: "info" },
  overdue: { label: "Overdue", icon: "clock", variant: "warning" },
  transferred: { label: "Transferred", icon: "repeat", variant: "neutral" },
  suspended: { label: "Suspended", icon: "pause-circle", variant: "error" },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { type, title, body, read, createdAt } = notification;
  const { label, icon, variant } = APPEARANCE_BY_TYPE[type];
  return (
    <ListRow
      title={title}
      titleVariant={read ? "bodyLarge" : "rowTitle"}
      titleColor={read ? "secondary" : "primary"}
      dotLabel={read ? undefined : "Unread"}
      subtitle={body}
      // A previous owner can read the reason and the stores of a transfer nowhere else.
      isTruncated={false}
      note={joinDetails(label, formatTime(createdAt))}
      noteColor={read ? "tertiary" : variant}
      leading={<IconTile icon={icon} variant={variant} />}
      trailing={null}
      onPress={() => onPress(notification)}
    />
  );
}
