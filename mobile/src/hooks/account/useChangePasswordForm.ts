import {
  changePasswordRequestSchema,
  normalizePassword,
  type ChangePasswordRequest,
} from "@awning/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm, type Control } from "react-hook-form";
import * as z from "zod";
import { hasErrorCode, NetworkError } from "../../api/api-error";
import { getErrorMessage } from "../../api/error-messages";
import { changePassword } from "../../api/auth";
import { getProfileQueryOptions } from "../../api/profile";
import { createErrorReporter } from "../../lib/error-reporting";
import { playHaptic } from "../../lib/haptics";
import { showToast } from "../../state/toast";
import { useUserRuntime } from "../../sync/sync-context";
import { useAsyncAction } from "../ui/useAsyncAction";

const formSchema = changePasswordRequestSchema
  .safeExtend({ confirmation: z.string().overwrite(normalizePassword) })
  .refine((values) => values.confirmation === values.new, {
    path: ["confirmation"],
    error: "This doesn't match the new password.",
  });
type FormValues = z.infer<typeof formSchema>;

export interface ChangePasswordOptions {
  /** Fills in the first field. */
  currentPassword?: string;
  onSuccess?: () => void;
}

interface ChangePasswordForm {
  control: Control<FormValues>;
  focusField: (name: keyof FormValues) => void;
  submitForm: () => void;
  isSubmitting: boolean;
  /** Describes a failure that concerns no single field. */
  errorMessage: string | null;
}

function getFormErrorMessage(error: Error | null): string | null {
  if (!error || hasErrorCode(error, "INVALID_CREDENTIALS")) return null;
  // The server may have committed the change before its response was lost.
  return error instanceof NetworkError
    ? "The server didn't answer. Try again. If it then refuses your current password, the new one is already set."
    : getErrorMessage(error);
}

export function useChangePasswordForm({
  currentPassword = "",
  onSuccess,
}: ChangePasswordOptions): ChangePasswordForm {
  const { apiClient, queryClient } = useUserRuntime();
  const { control, handleSubmit, setError, setFocus } = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { current: currentPassword, new: "", confirmation: "" },
  });
  const mutation = useMutation({
    mutationFn: (request: ChangePasswordRequest) => changePassword(apiClient, request),
    async onSuccess() {
      const { queryKey } = getProfileQueryOptions(apiClient);
      // A response that is still in flight would mark the password as temporary again.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (profile) => profile && { ...profile, isPasswordTemporary: false },
      );
      playHaptic("success");
      showToast("Password changed", "success");
      onSuccess?.();
    },
    onError: (error) => {
      if (!hasErrorCode(error, "INVALID_CREDENTIALS")) return;
      setError("current", { message: "This isn't your current password." }, { shouldFocus: true });
    },
  });
  const { isRunning, runAction } = useAsyncAction(
    handleSubmit(({ confirmation, ...request }) =>
      mutation.mutateAsync(request).catch(createErrorReporter("password-change")),
    ),
  );
  return {
    control,
    focusField: setFocus,
    submitForm: runAction,
    isSubmitting: isRunning,
    errorMessage: getFormErrorMessage(mutation.error),
  };
}
