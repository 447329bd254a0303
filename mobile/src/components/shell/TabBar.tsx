import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsKeyboardVisible } from "../../hooks/ui/useIsKeyboardVisible";
import { SPACING } from "../../theme/dimensions";
import { createThemedStyles } from "../../theme/theme";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: "index", label: "Home", icon: "home" },
  { routeName: "stores", label: "My Stores", icon: "shopping-bag" },
  { routeName: "data", label: "Data", icon: "bar-chart-2" },
  { routeName: "me", label: "Me", icon: "user" },
];

/** Shows the tabs whose routes the navigator has; a protected route is absent from its state. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  function selectTab(route: { key: string; name: string }, isSelected: boolean): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented)
      navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      <View role="tablist" aria-label="Sections" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isSelected = route === state.routes[state.index];
          return (
            <ScalePressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.capsule, isSelected && styles.selectedCapsule]}
              >
                <Icon name={icon} size={22} color={isSelected ? "brand" : "tertiary"} />
              </View>
              <AppText
                variant="tabLabel"
                color={isSelected ? "primary" : "tertiary"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints, contentColumn, radii, spacing }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.separator, backgroundColor: colors.surface },
  tabs: { ...contentColumn, flexDirection: "row" },
  tab: { flex: 1, minHeight: 60, alignItems: "center", gap: spacing.xs, paddingTop: spacing.sm },
  capsule: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    overflow: "hidden",
  },
  selectedCapsule: { backgroundColor: tints.brand },
}));
