import { formatRoles, type User } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { UserAvatar } from "../ui/UserAvatar";

export function IdentityCard({ user }: { user: User }): ReactElement {
  return (
    <Card style={styles.card}>
      <UserAvatar user={user} size="large" />
      <View style={styles.lines}>
        <AppText variant="title">{user.name}</AppText>
        {user.roles.length > 0 && <AppText color="secondary">{formatRoles(user.roles)}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  lines: { flex: 1, gap: 2 },
});
