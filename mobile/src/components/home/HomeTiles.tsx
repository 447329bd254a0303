import { canDecideApplications, canManageTeam, canOwnStores, type Profile } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useProfile } from "../../hooks/useProfile";
import { SPACING } from "../../theme/dimensions";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ScalePressable } from "../ui/ScalePressable";
import { useScaledWidth } from "../../hooks/ui/useScaledWidth";

/** The scaled widths from which the labels fit. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 310;
const MIN_WIDTH_FOR_FOUR_COLUMNS = 360;

interface Tile {
  label: string;
  icon: IconName;
  href: string;
  isHidden?: boolean;
  badge?: { count: number; description: string };
}

function getTiles(profile: Profile): Tile[] {
  const tiles: Tile[] = [
    {
      label: "My Stores",
      icon: "shopping-bag",
      href: "/stores?filter=all",
      isHidden: !canOwnStores(profile),
    },
    {
      label: "Team Stores",
      icon: "users",
      href: "/team-stores",
      isHidden: !canManageTeam(profile),
    },
    {
      label: "Approvals",
      icon: "check-square",
      href: "/approvals",
      isHidden: !canDecideApplications(profile),
      badge: { count: profile.pendingApprovalCount, description: "pending" },
    },
    { label: "Data Overview", icon: "bar-chart-2", href: "/data" },
    {
      label: "Notifications",
      icon: "bell",
      href: "/notifications",
      badge: { count: profile.unreadNotificationCount, description: "unread" },
    },
    { label: "Me", icon: "user", href: "/me" },
  ];
  return tiles.filter((tile) => !tile.isHidden);
}

function getColumnCount(tileCount: number, scaledWidth: number): number {
  // Three columns would leave the fourth tile alone on its line.
  if (tileCount === 4) return scaledWidth < MIN_WIDTH_FOR_FOUR_COLUMNS ? 2 : 4;
  return scaledWidth < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3;
}

export function HomeTiles(): ReactElement {
  const tiles = getTiles(useProfile());
  const columnCount = getColumnCount(tiles.length, useScaledWidth());
  return (
    <Card style={styles.grid}>
      {tiles.map(({ label, icon, href, badge }) => (
        <ScalePressable
          key={label}
          aria-label={badge?.count ? `${label}, ${badge.count} ${badge.description}` : label}
          onPress={() => router.navigate(href)}
          style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <IconTile icon={icon} size="large" badgeCount={badge?.count} />
          <AppText
            variant={columnCount === 4 ? "tabLabel" : "label"}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </ScalePressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  tile: { alignItems: "center", gap: 6, paddingVertical: 7 },
  label: { textAlign: "center" },
});
