import { router } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { type ReactElement, useEffect } from "react";
import { EmptyState } from "../../src/components/ui/EmptyState";
import { ScrollScreen } from "../../src/components/ui/ScrollScreen";
import { useSession } from "../../src/state/session";

/** In a browser's sign-in popup, passes the result to the opening window, which closes the popup. */
export default function CompanySignInReturnScreen(): ReactElement {
  const isSignedIn = useSession((session) => session.status === "signedIn");
  useEffect(() => {
    if (maybeCompleteAuthSession().type === "failed") router.replace(isSignedIn ? "/" : "/sign-in");
  }, [isSignedIn]);
  return (
    <ScrollScreen>
      <EmptyState
        icon="briefcase"
        title="Returning to Awning"
        message="You can close this window."
      />
    </ScrollScreen>
  );
}
