import type { ReactElement } from "react";
import { View } from "react-native";
import { getInitials } from "../../lib/initials";
import { AVATAR_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { AvatarImage } from "./AvatarImage";
import { Icon } from "./Icon";

const COLOR_STYLES = AVATAR_COLORS.map((backgroundColor) => ({ backgroundColor }));

function getColorIndex(id: string): number {
  return (
    Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0) %
    AVATAR_COLORS.length
  );
}

interface AvatarProps {
  /** Selects the colour. */
  id: string;
  name: string;
  /** Its thumbnail covers the initials once it has loaded. */
  imagePath?: string | null;
  size?: "medium" | "large";
  /** If defined, a check box replaces the avatar. */
  isChecked?: boolean;
}

export function Avatar({
  id,
  name,
  imagePath,
  size = "medium",
  isChecked,
}: AvatarProps): ReactElement {
  const styles = useStyles();

  if (isChecked !== undefined) {
    return (
      <View style={[styles.avatar, styles[size], isChecked ? styles.checked : styles.unchecked]}>
        {isChecked && <Icon name="check" size={22} color="onBrand" />}
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.avatar, styles[size], COLOR_STYLES[getColorIndex(id)]]}>
      <AppText
        variant={size === "large" ? "title" : "rowTitle"}
        color="white"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
      {imagePath ? <AvatarImage path={imagePath} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  medium: { width: 44, height: 44, borderRadius: 13 },
  large: { width: 64, height: 64, borderRadius: 19 },
  checked: { backgroundColor: colors.brandFill },
  unchecked: { borderWidth: 2, borderColor: colors.fieldOutline },
}));
