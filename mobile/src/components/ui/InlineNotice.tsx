import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useTintStyles } from "../../theme/color-styles";
import type { ColorVariant } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/dimensions";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface InlineNoticeProps {
  /** "error" is announced to screen readers. */
  variant?: ColorVariant;
  icon?: IconName;
  title?: string;
  message: string;
  /** `TextButton` elements, shown below the message. */
  children?: ReactNode;
}

export function InlineNotice({
  variant = "info",
  icon,
  title,
  message,
  children,
}: InlineNoticeProps): ReactElement {
  const tintStyles = useTintStyles();
  const isError = variant === "error";
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, tintStyles[variant]]}>
      {icon && <Icon name={icon} size={18} color={variant} />}
      <View style={styles.content}>
        <View accessible role={isError ? "alert" : undefined}>
          {title ? (
            <AppText variant="bodyStrong" color={variant}>
              {title}
            </AppText>
          ) : null}
          <AppText color={variant}>{message}</AppText>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.panel,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
});
