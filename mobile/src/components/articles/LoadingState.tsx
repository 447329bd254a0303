import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { Spinner } from "../ui/Spinner";

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Spinner label="Loading" />
      <AppText color="secondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md },
});
