import { loginRequestSchema } from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { getErrorCodeMessage } from "../../api/error-messages";
import { useCompanySignIn } from "../../hooks/account/useCompanySignIn";
import { useIsCompanySignInEnabled } from "../../hooks/account/useIsCompanySignInEnabled";
import { useSignIn } from "../../hooks/account/useSignIn";
import { createErrorReporter } from "../../lib/error-reporting";
import { convertToServerTime } from "../../lib/server-clock";
import { useSession } from "../../state/session";
import { createThemedStyles } from "../../theme/theme";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { InlineNotice } from "../ui/InlineNotice";
import { getSignInErrorMessage } from "./sign-in-messages";

export function SignInForm(): ReactElement {
  const styles = useStyles();
  const signIn = useSignIn();
  const companySignIn = useCompanySignIn();
  const isCompanySignInEnabled = useIsCompanySignInEnabled();
  const latestAttempt = companySignIn.submittedAt > signIn.submittedAt ? companySignIn : signIn;
  const signOutReason = useSession((session) => session.signOutReason);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { username: "", password: "" },
  });

  async function submitForm(): Promise<void> {
    // A repeated wrong password would count twice towards the lockout.
    if (!signIn.isPending) await handleSubmit((credentials) => signIn.mutate(credentials))();
  }

  return (
    <View style={styles.form}>
      {latestAttempt.isError && (
        <InlineNotice
          variant="error"
          icon="alert-circle"
          message={getSignInErrorMessage(
            latestAttempt.error,
            convertToServerTime(latestAttempt.submittedAt),
          )}
        />
      )}
      {latestAttempt.isIdle && signOutReason && (
        <InlineNotice variant="warning" icon="info" message={getErrorCodeMessage(signOutReason)} />
      )}
      <FormTextField
        control={control}
        name="username"
        label="Work username"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => setFocus("password")}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      {isCompanySignInEnabled && (
        <Button
          label="Company sign-in"
          variant="neutral"
          icon="briefcase"
          isLoading={companySignIn.isPending}
          isDisabled={signIn.isPending}
          onPress={() =>
            companySignIn.mutateAsync(undefined).catch(createErrorReporter("company-sign-in"))
          }
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  form: { ...contentColumn, gap: 14, padding: spacing.xl, paddingBottom: spacing.md },
}));
