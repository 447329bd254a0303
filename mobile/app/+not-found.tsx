import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState } from "../src/components/ui/EmptyState";
import { ScrollScreen } from "../src/components/ui/ScrollScreen";
import { navigateHome } from "../src/lib/navigation";
import { useSession } from "../src/state/session";

export default function NotFoundScreen(): ReactElement {
  const isSignedIn = useSession((session) => session.status === "signedIn");
  const action = isSignedIn
    ? { label: "Go to Home", onPress: navigateHome }
    : { label: "Go to sign-in", onPress: () => router.dismissTo("/sign-in") };
  return (
    <ScrollScreen>
      <EmptyState
        icon="compass"
        title="Page not found"
        message="This link doesn't lead anywhere in Awning."
        action={action}
      />
    </ScrollScreen>
  );
}
