import { useFocusEffect } from "expo-router";
import { type PropsWithChildren, type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

const GUARD_DURATION_MS = 500;

/**
 * Ignores touches briefly after it mounts or its screen gains focus, so that the second tap of a
 * double tap cannot reach a button that has replaced the first. Change its `key` to restart it.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocking(true);
      };
    }, []),
  );
  return (
    <View collapsable={false} style={isBlocking && styles.blocking}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ blocking: { pointerEvents: "none" } });
