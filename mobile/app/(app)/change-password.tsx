import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@awning/contract";
import { useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { ActionBar } from "../../src/components/ui/ActionBar";
import { AppText } from "../../src/components/ui/AppText";
import { Button } from "../../src/components/ui/Button";
import { FormTextField } from "../../src/components/ui/FormTextField";
import { InlineNotice } from "../../src/components/ui/InlineNotice";
import { ScreenHeader } from "../../src/components/ui/ScreenHeader";
import { ScrollScreen } from "../../src/components/ui/ScrollScreen";
import { useChangePasswordForm } from "../../src/hooks/account/useChangePasswordForm";
import { useIsOnline } from "../../src/hooks/useIsOnline";
import { playHaptic } from "../../src/lib/haptics";
import { navigateBack } from "../../src/lib/navigation";
import { showToast } from "../../src/state/toast";

export default function ChangePasswordScreen(): ReactElement {
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const { control, focusField, submitForm, isSubmitting, errorMessage } = useChangePasswordForm(
    () => {
      playHaptic("success");
      showToast("Password changed", "success");
      if (navigation.isFocused()) navigateBack();
    },
  );

  const footer = (
    <ActionBar disabledReason={isOnline ? null : "You need a connection to change your password."}>
      <Button
        label="Change password"
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </ActionBar>
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Change Password" />} footer={footer}>
      <AppText color="secondary">
        You'll stay signed in on this phone and be signed out everywhere else.
      </AppText>
      {errorMessage && <InlineNotice variant="error" icon="alert-circle" message={errorMessage} />}
      <FormTextField
        control={control}
        name="current"
        dependentNames={["new"]}
        label="Current password"
        isPassword
        autoComplete="current-password"
        onNext={() => focusField("new")}
      />
      <FormTextField
        control={control}
        name="new"
        dependentNames={["confirmation"]}
        label="New password"
        hint={`${MIN_PASSWORD_LENGTH}–${MAX_PASSWORD_LENGTH} characters, with letters and digits.`}
        isPassword
        autoComplete="new-password"
        onNext={() => focusField("confirmation")}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label="Confirm new password"
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={isOnline ? submitForm : undefined}
      />
    </ScrollScreen>
  );
}
