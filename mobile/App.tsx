import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { AdaptersContext, type Adapters } from "./src/adapters/adapters";
import { PlatformUiContext } from "./src/adapters/platform-ui";
import { FatalErrorBoundary } from "./src/components/shell/FatalErrorBoundary";
import { SystemThemeProvider } from "./src/theme/SystemThemeProvider";

const routeContext = require.context("./app");

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <FatalErrorBoundary>
      <AdaptersContext value={adapters}>
        <PlatformUiContext value={adapters.platformUi}>
          <SystemThemeProvider>
            <ExpoRoot context={routeContext} />
          </SystemThemeProvider>
        </PlatformUiContext>
      </AdaptersContext>
    </FatalErrorBoundary>
  );
}
