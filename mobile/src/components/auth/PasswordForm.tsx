import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@awning/contract";
import type { ReactElement } from "react";
import {
  useChangePasswordForm,
  type ChangePasswordOptions,
} from "../../hooks/account/useChangePasswordForm";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ActionBar } from "../ui/ActionBar";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { InlineNotice } from "../ui/InlineNotice";
import { ScrollScreen } from "../ui/ScrollScreen";

interface PasswordFormProps extends ChangePasswordOptions {
  header: ReactElement;
  introduction: string;
}

/** Fills a screen with the fields and the button that change the user's password. */
export function PasswordForm({
  header,
  introduction,
  ...options
}: PasswordFormProps): ReactElement {
  const isOnline = useIsOnline();
  const { control, focusField, submitForm, isSubmitting, errorMessage } =
    useChangePasswordForm(options);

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
    <ScrollScreen header={header} footer={footer}>
      <AppText color="secondary">{introduction}</AppText>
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
