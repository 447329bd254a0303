import { useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { PasswordForm } from "../../src/components/auth/PasswordForm";
import { ScreenHeader } from "../../src/components/ui/ScreenHeader";
import { navigateBack } from "../../src/lib/navigation";

export default function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PasswordForm
      header={<ScreenHeader title="Change Password" />}
      introduction="You'll stay signed in on this phone and be signed out everywhere else."
      onSuccess={() => {
        if (navigation.isFocused()) navigateBack();
      }}
    />
  );
}
