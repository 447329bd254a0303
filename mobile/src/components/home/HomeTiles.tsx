import { canDecideApplications, canManageTeam, canOwnStores, type Profile } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useProfile } from "../../hooks/useProfile";
import { SIZES, SPACING } from "../../theme/dimensions";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ScalePressable } from "../ui/ScalePressable";
import { useScaledWidth } from "../../hooks/ui/useScaledWidth";

/** Fits the longest word of a label, at a font scale of 1. */
const MIN_TILE_WIDTH = 71;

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

/** Spreads the tiles evenly over as few lines as possible. */
function getColumnCount(tileCount: number, scaledWidth: number): number {
  const maxColumnCount = Math.max(2, Math.floor((scaledWidth - 2 * SIZES.gutter) / MIN_TILE_WIDTH));
  return Math.ceil(tileCount / Math.ceil(tileCount / maxColumnCount));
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
            variant={columnCount >= 4 ? "tabLabel" : "label"}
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
