import type { ReactElement } from "react";
import { AppText } from "./AppText";

/** The line above a button that says why it is disabled. */
export function DisabledReason({ children }: { children: string }): ReactElement {
  return (
    <AppText aria-live="polite" variant="label" color="secondary">
      {children}
    </AppText>
  );
}
