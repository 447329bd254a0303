import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { SignInForm } from "../../src/components/auth/SignInForm";
import { SignInHero } from "../../src/components/auth/SignInHero";
import { useInsetStyles } from "../../src/hooks/ui/useInsetStyles";
import { createThemedStyles } from "../../src/theme/theme";

export default function SignInScreen(): ReactElement {
  const styles = useStyles();
  const insetStyles = useInsetStyles();
  return (
    <View style={[styles.screen, insetStyles.top]}>
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, insetStyles.bottom]}
      >
        <SignInHero />
        <SignInForm />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.summary },
  scrollView: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
