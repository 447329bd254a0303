import { type ReactElement, useState } from "react";
import { useSignOut } from "../../hooks/account/useSignOut";
import { useDraftCount } from "../../hooks/drafts/useDraftCount";
import { formatCount } from "../../lib/format-text";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";

const CONNECTION_NOTE = "You'll need a connection to sign in again.";

function getConfirmationMessage(draftCount: number): string {
  if (draftCount === 0) return CONNECTION_NOTE;
  const subject = formatCount(draftCount, "draft is", "drafts are");
  return `${subject} not uploaded yet. Drafts stay on this phone, but you can't open them while signed out. ${CONNECTION_NOTE}`;
}

export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const draftCount = useDraftCount();
  const signOut = useSignOut();
  return (
    <>
      <Button
        variant="destructive"
        icon="log-out"
        label="Sign Out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Sign out?"
        message={getConfirmationMessage(draftCount)}
        confirmLabel="Sign out"
        isDestructive
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
