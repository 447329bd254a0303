import { act } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Text } from "react-native";
import { AppFrame } from "../../src/components/shell/AppFrame";
import { hideToast } from "../../src/state/toast";

function Layout() {
  return (
    <AppFrame hasOfflineBanner={false}>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}

/** Renders `Component` as the only screen in the history, inside the app's frame. */
export async function renderComponent(Component) {
  hideToast();
  renderRouter(
    { _layout: Layout, index: () => <Text>Home route</Text>, component: Component },
    { initialUrl: "/component" },
  );
  // Flushes the promise that loads the reduced motion setting.
  await act(async () => {});
}
