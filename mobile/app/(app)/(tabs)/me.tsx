import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { queryKeys } from "../../../src/api/query-keys";
import { IdentityCard } from "../../../src/components/profile/IdentityCard";
import { SignOutButton } from "../../../src/components/profile/SignOutButton";
import { UserDetails } from "../../../src/components/profile/UserDetails";
import { AppText } from "../../../src/components/ui/AppText";
import { IconTile } from "../../../src/components/ui/IconTile";
import { ListRow } from "../../../src/components/ui/ListRow";
import { RowGroup } from "../../../src/components/ui/RowGroup";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../../src/components/ui/ScrollScreen";
import { useProfile } from "../../../src/hooks/useProfile";
import { APP_VERSION } from "../../../src/lib/app-version";

const LINKS = [
  { title: "Change Password", icon: "lock", variant: "brand", href: "/change-password" },
  { title: "Directory", icon: "users", variant: "info", href: "/directory" },
  { title: "Knowledge Base", icon: "book-open", variant: "success", href: "/knowledge-base" },
] as const;

export default function MeScreen(): ReactElement {
  const profile = useProfile();
  const queryClient = useQueryClient();
  return (
    <ScrollScreen
      header={<ScreenHeader variant="tab" title="Me" />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.profile })}
    >
      <IdentityCard user={profile} />
      <UserDetails user={profile} />
      <RowGroup>
        {LINKS.map(({ title, icon, variant, href }) => (
          <ListRow
            key={href}
            title={title}
            leading={<IconTile icon={icon} variant={variant} />}
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowGroup>
      <SignOutButton />
      <AppText variant="label" color="tertiary" style={styles.version}>
        Awning {APP_VERSION}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
