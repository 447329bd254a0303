import { type ReactElement, useEffect } from "react";
import { PasswordForm } from "../../src/components/auth/PasswordForm";
import { ScreenHeader } from "../../src/components/ui/ScreenHeader";
import { TextButton } from "../../src/components/ui/TextButton";
import { useSignOut } from "../../src/hooks/account/useSignOut";
import { useProfile } from "../../src/hooks/useProfile";
import { joinDetails } from "../../src/lib/format-text";
import { useTemporaryPassword } from "../../src/state/session";

export default function NewPasswordScreen(): ReactElement {
  const { name, teamName } = useProfile();
  const signOut = useSignOut();
  const temporaryPassword = useTemporaryPassword();
  useEffect(() => () => useTemporaryPassword.setState(""), []);
  const header = (
    <ScreenHeader
      variant="tab"
      title="Welcome"
      subtitle={joinDetails(name, teamName)}
      actions={<TextButton isInHeader label="Sign out" onPress={signOut} />}
    />
  );
  return (
    <PasswordForm
      header={header}
      introduction="The password from your administrator is temporary. Choose your own to continue."
      currentPassword={temporaryPassword}
    />
  );
}
