import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";

/** A longer name would fill a narrow screen at the full size. */
const MAX_LARGE_NAME_LENGTH = 24;

interface StoreIdentityProps {
  ref?: Ref<View>;
  storeId: string;
  name: string;
  subtitle?: string;
  coverPhotoPath?: string | null;
  /** Status chips. */
  children: ReactNode;
}

export function StoreIdentity({
  ref,
  storeId,
  name,
  subtitle,
  coverPhotoPath,
  children,
}: StoreIdentityProps): ReactElement {
  return (
    <View ref={ref} style={styles.identity}>
      <Avatar id={storeId} name={name} imagePath={coverPhotoPath} size="large" />
      <View style={styles.lines}>
        <AppText
          role="heading"
          aria-level={1}
          selectable
          variant={name.length > MAX_LARGE_NAME_LENGTH ? "title" : "entityName"}
        >
          {name}
        </AppText>
        {subtitle ? <AppText color="secondary">{subtitle}</AppText> : null}
        <View role="group" aria-label="Status" style={styles.chips}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
  lines: { flex: 1, gap: SPACING.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
